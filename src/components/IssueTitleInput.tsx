import { View, type StyleProp, type ViewStyle } from "react-native";

import { LIMITS } from "@/api/limits.generated";
import { getTitleLength } from "@/utils/issueTitle";

import { FieldError } from "./FieldError";
import { useStyles } from "./IssueTitleInput.styles";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";

/** The counter appears this many characters before the limit. */
const COUNTER_THRESHOLD = 20;

type IssueTitleInputProps = TextInputProps & {
  value: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** Grows with its text. It has no maxLength, which would cut a pasted title without a message. */
export function IssueTitleInput({ style, containerStyle, ...inputProps }: IssueTitleInputProps) {
  const styles = useStyles();
  const titleLength = getTitleLength(inputProps.value);
  const isTooLong = titleLength > LIMITS.titleLength;

  return (
    <View style={[styles.field, containerStyle]}>
      <TextInput
        aria-label="Title"
        placeholder="Issue title"
        autoFocus
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={[styles.input, style]}
        {...inputProps}
      />
      {titleLength >= LIMITS.titleLength - COUNTER_THRESHOLD && (
        <View style={styles.footer}>
          <View style={styles.error}>
            <FieldError message={isTooLong ? "This title is too long." : null} />
          </View>
          <Text variant="metadataMedium" color={isTooLong ? "danger" : "textSecondary"} isTabular>
            {titleLength} / {LIMITS.titleLength}
          </Text>
        </View>
      )}
    </View>
  );
}
