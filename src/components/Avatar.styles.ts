import { StyleSheet } from "react-native";

import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  avatar: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  empty: { backgroundColor: colors.surfaceMuted },
  image: StyleSheet.absoluteFill,
}));
