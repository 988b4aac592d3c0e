import { lightColors } from "@/styles/colors";
import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { MONOSPACE_FONT } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  // Scanners need dark modules inside a light margin, also in the dark theme.
  qrCode: {
    alignSelf: "center",
    padding: 16,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: lightColors.surface,
  },
  secretField: { gap: 8 },
  secretFrame: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  secret: { flex: 1, fontFamily: MONOSPACE_FONT },
  secondHeading: { marginTop: 8 },
}));
