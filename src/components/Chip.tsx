import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { CHIP_HEIGHT, useStyles } from "./Chip.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows a cross and makes the whole chip the remove button, in place of onPress. */
  onRemove?: () => void;
  isSelected?: boolean;
  tone?: Tone;
  /** Mutes the label, which then names a field that has no value. */
  isPlaceholder?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  leading,
  trailing,
  onPress,
  onRemove,
  isSelected,
  tone = "neutral",
  isPlaceholder,
  isDisabled,
  accessibilityLabel,
  style,
}: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const isEmphasized = isSelected || onRemove !== undefined;
  const { foreground, background } = tones[isEmphasized ? "primary" : tone];
  const isTinted = isEmphasized || tone !== "neutral";

  return (
    <Touchable
      aria-label={accessibilityLabel ?? (onRemove ? `Remove ${label}` : label)}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={() => (onRemove ?? onPress)?.()}
      style={[
        styles.chip,
        isDisabled && styles.disabled,
        isTinted && { backgroundColor: colors[background], borderColor: colors[background] },
        style,
      ]}
    >
      {leading}
      <Text
        variant={isEmphasized ? "chipStrong" : "chip"}
        color={isTinted || isPlaceholder || isDisabled ? foreground : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
      {onRemove && <X size={15} color={colors[foreground]} />}
    </Touchable>
  );
}
