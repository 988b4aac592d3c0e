import { StyleSheet } from "react-native";

import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const SMALL_BUTTON_HEIGHT = 36;

export const useStyles = createThemedStyles((colors) => ({
  button: { justifyContent: "center", paddingVertical: 6 },
  regular: { minHeight: 50, paddingHorizontal: 22, borderRadius: radii.button },
  small: { minHeight: SMALL_BUTTON_HEIGHT, paddingHorizontal: 16, borderRadius: radii.round },
  primary: { backgroundColor: colors.primaryFill },
  soft: { backgroundColor: colors.primarySoft },
  danger: { backgroundColor: colors.alertFill },
  text: { paddingHorizontal: 8 },
  disabled: { opacity: 0.4 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: "center" },
  spinner: StyleSheet.absoluteFill,
}));
