import { StyleSheet } from "react-native";

import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  exiting: { pointerEvents: "none" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  closeTarget: StyleSheet.absoluteFill,
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
