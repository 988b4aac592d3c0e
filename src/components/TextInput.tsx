import { useContext, useLayoutEffect, useState, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { ColorSchemeContext, useColors } from "@/styles/theme";
import { MAX_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./TextInput.styles";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. Inputs inside a Sheet must be built on it. */
export function TextInput({ value, onChangeText, style, ...props }: TextInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);

  // A sheet's content receives new props one commit after its owner renders. Showing the typed
  // text for that commit keeps the stale value from resetting the text and the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- typedText must last exactly one commit
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  function handleChangeText(text: string) {
    if (value !== undefined) setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      value={typedText ?? value}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}
