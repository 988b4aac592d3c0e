import { useState } from "react";
import { View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./CodeInput.styles";
import { FieldError } from "./FieldError";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

export const CODE_LENGTH = 6;

type CodeInputProps = Pick<TextInputProps, "ref" | "autoFocus" | "editable"> & {
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  error?: string;
  label?: string;
};

/** One invisible input lies over the boxes, so that paste and autofill work as in any field. */
export function CodeInput({
  value,
  onChange,
  onComplete,
  error,
  label = "6-digit code",
  ...inputProps
}: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, "");
    // A whole code pasted after earlier digits replaces them.
    const isPastedCode = digits.length === value.length + CODE_LENGTH;
    const code = isPastedCode ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              {index === activeIndex && index === value.length ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="issueTitle" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {value[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
