import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { fonts } from "@/styles/typography";

export const useStyles = createThemedStyles((colors) => ({
  field: { paddingBottom: 6 },
  input: {
    minHeight: 68,
    marginBottom: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    fontFamily: fonts.bold,
    fontSize: 44,
    letterSpacing: -1,
    textAlign: "center",
  },
  invalid: { borderColor: colors.danger, color: colors.danger },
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
