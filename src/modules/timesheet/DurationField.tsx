import { Platform, View } from "react-native";

import { Chip } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Text } from "@/components/Text";
import { TextInput } from "@/components/TextInput";
import { useHaptics } from "@/hooks/useHaptics";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { describeDuration, formatDuration, parseDuration } from "./duration";
import { useStyles } from "./DurationField.styles";

const PRESET_MINUTES = [15, 30, 60, 120, 240];

/** No numeric keypad has a colon. These keyboards have digits in front, a colon and letters. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "visible-password";

type DurationFieldProps = {
  value: string;
  error: string | undefined;
  isDisabled: boolean;
  onChange: (text: string) => void;
};

/** The duration as typed, how it is understood, and presets. */
export function DurationField({ value, error, isDisabled, onChange }: DurationFieldProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { minutes } = parseDuration(value);

  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Duration"
        value={value}
        placeholder="0:00"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        readOnly={isDisabled}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        onChangeText={onChange}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      <View style={styles.caption}>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text variant="metadata" color="textSecondary" aria-live="polite">
            {minutes ? describeDuration(minutes) : "hours : minutes"}
          </Text>
        )}
      </View>
      <View style={styles.presets}>
        {PRESET_MINUTES.map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            label={formatDuration(presetMinutes)}
            accessibilityLabel={describeDuration(presetMinutes)}
            isSelected={presetMinutes === minutes}
            isDisabled={isDisabled}
            style={styles.preset}
            onPress={() => {
              playHaptic("selection");
              onChange(formatDuration(presetMinutes));
            }}
          />
        ))}
      </View>
    </View>
  );
}
