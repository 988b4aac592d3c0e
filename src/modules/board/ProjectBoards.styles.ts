import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  projectRow: { minHeight: 52, flexDirection: "row" },
  project: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  name: { flex: 1 },
  toggle: { flexDirection: "row", alignItems: "center", gap: 4, paddingLeft: 16 },
  board: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginLeft: 36,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  selectedBoard: { backgroundColor: colors.primarySoft },
}));
