import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls onBack, in place of navigating, when Android's back button is pressed. */
export function useHardwareBack(onBack: () => void, isEnabled = true) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
