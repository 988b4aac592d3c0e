import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useHaptics } from "@/hooks/useHaptics";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./SegmentedControl.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  const playHaptic = useHaptics();

  function selectValue(value: Value) {
    if (value === selectedValue) return;
    playHaptic("selection");
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(({ value, label: optionLabel, icon: Icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? "text" : "textSecondary";
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {Icon && <Icon size={16} color={colors[color]} />}
              <Text variant="chip" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {optionLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
