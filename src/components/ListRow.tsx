import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { useStyles } from "./ListRow.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
  label: string;
  icon?: LucideIcon;
  value?: string;
  valueLeading?: ReactNode;
  /** Moves below the label when both do not fit on one line. */
  trailing?: ReactNode;
  /** Stays at the end of the row, so the label wraps beside it. */
  control?: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  isDisabled?: boolean;
  /** By default a pressable row has a chevron, unless its tone is danger. */
  hasChevron?: boolean;
};

export function ListRow({
  label,
  icon: Icon,
  value,
  valueLeading,
  trailing,
  control,
  onPress,
  tone = "neutral",
  isDisabled,
  hasChevron = onPress !== undefined && tone !== "danger",
}: ListRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground } = tones[tone];
  const isNeutral = tone === "neutral";
  const hasValue = value !== undefined;
  const rowStyle = [styles.row, hasValue && styles.valueRow, isDisabled && styles.disabled];

  const content = (
    <>
      {Icon && <Icon size={19} color={colors[foreground]} />}
      <View style={styles.content}>
        <Text
          variant={isNeutral ? "body" : "bodyMedium"}
          color={isNeutral && !hasValue ? "text" : foreground}
          style={styles.label}
        >
          {label}
        </Text>
        {hasValue && (
          <View style={styles.value}>
            {valueLeading}
            <Text variant="bodyMedium" numberOfLines={2} style={styles.valueText}>
              {value}
            </Text>
          </View>
        )}
        {trailing}
      </View>
      {control}
      {hasChevron && (
        <View style={styles.chevron}>
          <ChevronRight size={18} color={colors[foreground]} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={hasValue ? `${label}, ${value}` : undefined}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}
