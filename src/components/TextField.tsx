import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { View } from "react-native";

import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useStyles } from "./TextField.styles";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder names it. */
  isLabelHidden?: boolean;
  error?: string;
  isPassword?: boolean;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  isPassword,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="metadataStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? "Hide password" : "Show password"}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
