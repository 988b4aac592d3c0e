import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { ANIMATION_DURATION_MS } from "@/styles/metrics";

import { getTabBarHeight } from "./TabBar.styles";
import { ToastMessage } from "./ToastMessage";

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Displays what showToast is given. Render it once, after the navigator and the sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      // The library's default type would stay mounted as an invisible, unnamed button.
      type="message"
      position="bottom"
      bottomOffset={getTabBarHeight(insets.bottom) + 12}
      animationConfig={{ type: "timing", duration }}
    />
  );
}
