import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";

import type { Column } from "@/api/generated";
import { StatusIcon } from "@/components/StatusIcon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/styles/theme";

import { useStyles } from "./StatusPill.styles";

type StatusPillProps = { issueKey: string; column: Column; onPress: () => void };

export function StatusPill({ issueKey, column, onPress }: StatusPillProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Status of ${issueKey}: ${column.name}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <View>
          <StatusIcon statusCategory={column.statusCategory} size={15} />
        </View>
        <Text variant="metadataStrong" numberOfLines={1} style={styles.name}>
          {column.name}
        </Text>
        <View>
          <ChevronDown size={14} color={colors.text} />
        </View>
      </View>
    </Touchable>
  );
}
