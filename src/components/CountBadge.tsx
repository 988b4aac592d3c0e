import { View } from "react-native";

import { useStyles } from "./CountBadge.styles";
import { Text } from "./Text";

type CountBadgeProps = { count?: number; label?: string };

export function CountBadge({ count, label }: CountBadgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="pill" color="textSecondary" isTabular>
        {label ?? count}
      </Text>
    </View>
  );
}
