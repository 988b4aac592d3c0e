import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  list: { paddingHorizontal: 12 },
  heading: { marginLeft: 8, marginTop: 20, marginBottom: 14 },
  row: { height: 71, flexDirection: "row", gap: 12, paddingHorizontal: 14, paddingTop: 12 },
  lines: { flex: 1, gap: 14, paddingTop: 4 },
  metadata: { flexDirection: "row", justifyContent: "space-between" },
}));
