import { View } from "react-native";

import type { Label } from "@/api/generated";

import { ColorDot } from "./ColorDot";
import { useStyles } from "./LabelTag.styles";
import { Text } from "./Text";

type LabelTagProps = { label: Pick<Label, "name" | "color"> };

export function LabelTag({ label }: LabelTagProps) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <ColorDot color={label.color} />
      <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.name}>
        {label.name}
      </Text>
    </View>
  );
}
