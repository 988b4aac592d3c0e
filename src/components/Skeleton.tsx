import { useEffect } from "react";
import type { DimensionValue, StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/styles/theme";

const PULSE_DURATION_MS = 800;

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width = "100%",
  height = 12,
  radius = height / 2,
  style,
}: SkeletonProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
