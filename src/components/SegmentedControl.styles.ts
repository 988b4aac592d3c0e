import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: "row",
    paddingHorizontal: 3,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: 6,
    borderRadius: 9,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 2px ${colors.shadow}` },
}));
