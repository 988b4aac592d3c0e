import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { View } from "react-native";

import { useColors } from "@/styles/theme";
import { hideToast, type ToastOptions } from "@/utils/toast";

import { ActionLink } from "./ActionLink";
import { Text } from "./Text";
import { toastClearance } from "./toastClearance";
import { useStyles } from "./ToastMessage.styles";

export function ToastMessage({ message, tone, action }: ToastOptions) {
  const styles = useStyles();
  const colors = useColors();

  useEffect(() => () => toastClearance.set(0), []);

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      role="status"
      style={styles.toast}
      onLayout={({ nativeEvent }) => toastClearance.set(nativeEvent.layout.height + 8)}
    >
      {tone === "error" && <CircleAlert size={20} color={colors.toastError} />}
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <ActionLink label={action.label} color="toastAction" onPress={handleActionPress} />
      )}
    </View>
  );
}
