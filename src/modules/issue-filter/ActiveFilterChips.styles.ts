import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 6, paddingRight: 16 },
  // Two and a half rows, so that a cut-off row shows that there is more to scroll to.
  scrollView: { flex: 1, maxHeight: 108 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingLeft: 16, paddingVertical: 6 },
}));
