import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  screen: { padding: 12 },
  bars: { flexDirection: "row", alignItems: "flex-end", padding: 6, paddingTop: 30 },
  day: { flex: 1, alignItems: "center", gap: 10, paddingBottom: 10 },
  heading: { marginLeft: 8, marginTop: 20, marginBottom: 14 },
  row: {
    height: 59,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 14,
  },
}));
