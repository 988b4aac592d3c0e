import { StyleSheet } from "react-native";

import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  field: { gap: 8 },
  boxes: { flexDirection: "row", gap: 8 },
  box: {
    flex: 1,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  active: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  caret: { width: 2, height: 22, borderRadius: 1, backgroundColor: colors.primary },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent" },
}));
