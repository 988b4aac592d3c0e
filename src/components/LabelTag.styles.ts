import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  tag: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
}));
