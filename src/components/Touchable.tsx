import { createContext, useContext, type Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { useStyles } from "./Touchable.styles";

/** True inside a row that is being swiped, so that ending the swipe does not press the row. */
export const IsPressBlockedContext = createContext(false);

export type TouchableProps = Omit<PressableProps, "style"> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** The pressed state: "fade" suits buttons, and "highlight" suits rows and cards. */
  feedback?: "fade" | "highlight";
  isDisabled?: boolean;
};

export function Touchable({
  style,
  feedback = "fade",
  isDisabled,
  onPress,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  const isPressBlocked = useContext(IsPressBlockedContext);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={(event) => {
        if (!isPressBlocked) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}
