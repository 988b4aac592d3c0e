import { createThemedStyles } from "@/styles/theme";
import { fonts } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
