import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { fonts, typography } from "@/styles/typography";

/**
 * A longer title scrolls inside the input, so that the counter stays above the keyboard. The same
 * height holds whole lines at 150% and 200% text.
 */
const MAX_LINE_COUNT = 6;

export const useStyles = createThemedStyles(() => ({
  field: { gap: 8 },
  input: {
    ...typography.issueTitle,
    fontFamily: fonts.semiBold,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: MAX_LINE_COUNT * typography.issueTitle.lineHeight,
    textAlignVertical: "top",
  },
  footer: { flexDirection: "row", gap: 12 },
  error: { flex: 1 },
}));
