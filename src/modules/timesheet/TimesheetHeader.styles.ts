import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  total: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  selector: {
    flexDirection: "row",
    borderRadius: radii.field,
    backgroundColor: colors.headerField,
  },
  week: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 10 },
  weekName: { flexShrink: 1 },
  todayTarget: { height: MIN_TARGET_SIZE, justifyContent: "center" },
  todayPill: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.headerActive,
  },
}));
