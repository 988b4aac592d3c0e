import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { MONOSPACE_FONT } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  codes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: 12,
    rowGap: 14,
    paddingHorizontal: 4,
    paddingVertical: 18,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  // Two columns on any phone, and one when the text is large.
  code: { minWidth: "40%", textAlign: "center", fontFamily: MONOSPACE_FONT },
}));
