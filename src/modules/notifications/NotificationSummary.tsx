import { View } from "react-native";

import type { Notification } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";

import { formatHeadline, NOTIFICATION_ICONS } from "./notificationEvents";
import { useStyles } from "./NotificationSummary.styles";

type NotificationSummaryProps = { notification: Notification; isBold: boolean };

/** Who did what to which issue. The list's rows and the push banner share it. */
export function NotificationSummary({ notification, isBold }: NotificationSummaryProps) {
  const styles = useStyles();
  const colors = useColors();
  const EventIcon = NOTIFICATION_ICONS[notification.event];

  return (
    <View style={styles.summary}>
      <View>
        <Avatar user={notification.actor} size={38} />
        <View style={styles.eventIcon}>
          <EventIcon size={12} strokeWidth={2.5} color={colors.primary} />
        </View>
      </View>
      <View style={styles.text}>
        <Text variant={isBold ? "bodyStrong" : "body"} numberOfLines={3}>
          {formatHeadline(notification)}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={1}>
          <Text variant="metadataStrong" color="textSecondary">
            {notification.issueKey}
          </Text>{" "}
          {notification.issueTitle}
        </Text>
      </View>
    </View>
  );
}
