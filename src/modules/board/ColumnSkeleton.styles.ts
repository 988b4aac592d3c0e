import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  column: { gap: 10, padding: 12 },
  content: { gap: 14, padding: 14, paddingTop: 16 },
  footer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
