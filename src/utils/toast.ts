import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastOptions = {
  message: string;
  tone?: "neutral" | "error";
  action?: { label: string; onPress: () => void };
};

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

/** Shows a toast in place of the current one. */
export function showToast(options: ToastOptions) {
  const isImportant = options.action !== undefined || options.tone === "error";
  Toast.show({
    type: "message",
    props: options,
    visibilityTime: isImportant ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast() {
  Toast.hide();
}
