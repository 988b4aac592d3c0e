import { ActivityIndicator } from "react-native";

import { useColors } from "@/styles/theme";

import { useStyles } from "./ListFooterSpinner.styles";

export function ListFooterSpinner() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading more"
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );
}
