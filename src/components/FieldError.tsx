import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { useColors } from "@/styles/theme";

import { useStyles } from "./FieldError.styles";
import { Text } from "./Text";

type FieldErrorProps = { message?: string | null };

/** Renders nothing without a message. A new message is announced to screen readers. */
export function FieldError({ message }: FieldErrorProps) {
  const styles = useStyles();
  const colors = useColors();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.icon}>
        <CircleAlert size={16} color={colors.danger} />
      </View>
      <Text variant="metadataMedium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
