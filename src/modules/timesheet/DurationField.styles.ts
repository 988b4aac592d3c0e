import { createThemedStyles } from "@/styles/theme";
import { fonts } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  field: { paddingBottom: 6 },
  input: {
    minHeight: 58,
    fontFamily: fonts.bold,
    fontSize: 48,
    letterSpacing: -1,
    textAlign: "center",
  },
  invalid: { color: colors.danger },
  caption: { minHeight: 20, alignItems: "center" },
  presets: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 6,
    rowGap: 10,
    marginTop: 12,
  },
  preset: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 6 },
}));
