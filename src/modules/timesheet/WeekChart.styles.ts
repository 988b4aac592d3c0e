import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  card: { marginHorizontal: 12, marginTop: 12 },
  bars: { flexDirection: "row", padding: 6 },
  legend: { paddingHorizontal: 14, paddingVertical: 8 },
  project: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 4 },
  projectName: { flex: 1 },
}));
