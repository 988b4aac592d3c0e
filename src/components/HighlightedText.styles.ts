import { createThemedStyles } from "@/styles/theme";
import { fonts } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  match: { fontFamily: fonts.semiBold, color: colors.warning, backgroundColor: colors.warningSoft },
}));
