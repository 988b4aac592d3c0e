import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.headerActive },
  name: { maxWidth: 180 },
  // The width of one digit, so that the tabs stay in position when the counts arrive.
  count: { minWidth: 9 },
}));
