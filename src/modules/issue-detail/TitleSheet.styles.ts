import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { typography } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  content: { gap: 12, paddingTop: 8 },
  input: {
    ...typography.optionMedium,
    minHeight: 72,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radii.field,
  },
}));
