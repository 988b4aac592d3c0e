import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useHaptics } from "@/hooks/useHaptics";
import { ANIMATION_DURATION_MS } from "@/styles/metrics";

import { THUMB_OFFSET, useStyles } from "./Toggle.styles";
import { Touchable } from "./Touchable";

type ToggleProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  function handlePress() {
    // In this order, switching haptics off does not vibrate.
    onChange(!value);
    playHaptic("selection");
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}
