import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  title: { flexDirection: "row", alignItems: "center", gap: 8 },
  key: { flexShrink: 1 },
}));
