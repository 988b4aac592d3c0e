import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const CHIP_HEIGHT = 34;

export const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  // Not faded, because a chip also shows a value, which must stay readable offline.
  disabled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
}));
