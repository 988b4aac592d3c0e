import { SMALL_BUTTON_HEIGHT } from "@/components/Button.styles";
import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SMALL_BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  watching: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  disabled: { opacity: 0.6 },
}));
