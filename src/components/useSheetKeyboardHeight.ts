import { useEffect, useState } from "react";
import { KeyboardEvents } from "react-native-keyboard-controller";

/**
 * Returns the height of a keyboard that opened after mount. useKeyboardState would also count the
 * keyboard that a sheet dismisses as it opens, and the sheet would open too tall.
 */
export function useSheetKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillShow", (event) => setHeight(event.height)),
      KeyboardEvents.addListener("keyboardWillHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
