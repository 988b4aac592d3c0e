import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "@/styles/colors";
import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "@/styles/typography";

import { SMALL_BUTTON_HEIGHT, useStyles } from "./Button.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimaryFill",
  soft: "primary",
  danger: "onPrimaryFill",
  text: "primary",
} satisfies Record<string, ColorName>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = useColors()[labelColor];
  const isProminent = size === "regular" && labelColor === "onPrimaryFill";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={size === "small" ? getHitSlop(SMALL_BUTTON_HEIGHT) : undefined}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {/* The label stays in the layout while loading, so that the button keeps its width. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {Icon && <Icon size={18} color={iconColor} />}
        <Text
          variant={isProminent ? "optionStrong" : "bodyStrong"}
          color={labelColor}
          maxFontSizeMultiplier={size === "small" ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={iconColor} style={styles.spinner} />}
    </Touchable>
  );
}
