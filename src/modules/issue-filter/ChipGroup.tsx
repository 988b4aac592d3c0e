import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";

import { useStyles } from "./ChipGroup.styles";

type ChipGroupProps = { title: string; children: ReactNode };

export function ChipGroup({ title, children }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text role="heading" variant="metadataStrong" color="textSecondary">
        {title}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}
