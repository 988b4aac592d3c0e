import { createThemedStyles } from "@/styles/theme";

export const ACTIONS_ICON_SIZE = 20;

export const useStyles = createThemedStyles(() => ({
  byline: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  text: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  name: { flexShrink: 1 },
}));
