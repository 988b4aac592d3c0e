import type { Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { useStyles } from "./Touchable.styles";

export type TouchableProps = Omit<PressableProps, "style"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** The pressed state: "fade" suits buttons, and "highlight" suits rows and cards. */
  feedback?: "fade" | "highlight";
  isDisabled?: boolean;
};

export function Touchable({ style, feedback = "fade", isDisabled, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}
