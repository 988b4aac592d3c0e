import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  name: { flex: 1 },
  emojis: { maxWidth: "45%", fontSize: 20, lineHeight: 28, textAlign: "right" },
}));
