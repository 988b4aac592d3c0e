import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./SearchField.styles";
import { TextInput, type TextInputProps } from "./TextInput";
import { Touchable } from "./Touchable";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  variant?: "header" | "surface";
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ variant = "surface", style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOnHeader = variant === "header";
  const mutedColor = isOnHeader ? colors.onHeaderMuted : colors.textSecondary;

  return (
    <View style={[styles.field, styles[variant], style]}>
      <Search size={18} color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={mutedColor}
        {...(isOnHeader && { selectionColor: mutedColor, cursorColor: colors.onHeader })}
        style={[styles.input, isOnHeader && styles.headerInput]}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText("")}
          style={styles.clearButton}
        >
          <CircleX size={18} color={mutedColor} />
        </Touchable>
      )}
    </View>
  );
}
