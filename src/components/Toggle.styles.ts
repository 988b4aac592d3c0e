import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const THUMB_OFFSET = 19;

export const useStyles = createThemedStyles((colors) => ({
  target: { height: MIN_TARGET_SIZE, justifyContent: "center", marginVertical: -8 },
  disabled: { opacity: 0.4 },
  track: { width: 48, padding: 2, borderRadius: radii.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: {
    width: 25,
    height: 25,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimaryFill,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
