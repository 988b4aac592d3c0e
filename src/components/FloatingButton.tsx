import Plus from "lucide-react-native/icons/plus";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./FloatingButton.styles";
import { Text } from "./Text";
import { toastClearance } from "./toastClearance";
import { Touchable } from "./Touchable";

/** The bottom padding that lets a list scroll clear of the button, or of a toast. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = {
  label: string;
  onPress: () => void;
  hasVisibleLabel?: boolean;
  /** Dims the button. onPress is still called, so that the screen can give the reason. */
  isDisabled?: boolean;
};

export function FloatingButton({
  label,
  onPress,
  hasVisibleLabel,
  isDisabled,
}: FloatingButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? "textSecondary" : "onPrimaryFill";
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(-toastClearance.get(), { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <Touchable
        aria-label={label}
        accessibilityHint={isDisabled ? "Not available right now" : undefined}
        onPress={() => onPress()}
        style={[
          styles.button,
          hasVisibleLabel && styles.extended,
          isDisabled ? styles.disabled : styles.enabled,
        ]}
      >
        <Plus size={hasVisibleLabel ? 22 : 26} color={colors[labelColor]} />
        {hasVisibleLabel && (
          <Text
            variant="bodyStrong"
            color={labelColor}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}
