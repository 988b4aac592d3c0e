import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -6 },
  // Just under a sixth, so that rounding never wraps the last cell of a row.
  cell: { width: "16.66%", alignItems: "center", paddingVertical: 2 },
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  mine: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.primarySoft },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
