import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  bar: { flexDirection: "row", alignItems: "center", gap: 12, paddingTop: 6, paddingRight: 16 },
  scrollView: { flex: 1 },
  chips: { gap: 8, paddingLeft: 16, paddingVertical: 6 },
}));
