import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  // An inset shadow thickens the border without moving the text.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minHeight: 48, paddingHorizontal: 14, paddingVertical: 12 },
}));
