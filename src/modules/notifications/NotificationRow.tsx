import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { View } from "react-native";

import type { Notification } from "@/api/generated";
import { CardSegment } from "@/components/CardSegment";
import { SwipeActions } from "@/components/SwipeActions";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

import { describeNotification } from "./notificationEvents";
import { useStyles } from "./NotificationRow.styles";
import { NotificationSummary } from "./NotificationSummary";
import { useMarkRead } from "./useMarkRead";

const MARK_READ_LABEL = "Mark read";

type NotificationRowProps = {
  notification: Notification;
  timeLabel: string;
  isFirst: boolean;
  isLast: boolean;
};

export const NotificationRow = memo(function NotificationRow({
  notification,
  timeLabel,
  isFirst,
  isLast,
}: NotificationRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { markOpened, markOneRead } = useMarkRead();
  const { id, issueId, commentId } = notification;
  const isUnread = notification.readAt === null;

  function openIssue() {
    markOpened(notification);
    navigation.navigate("IssueDetail", { issueId, commentId: commentId ?? undefined });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions
        recycleKey={id}
        isDisabled={!isUnread}
        actions={[
          { label: MARK_READ_LABEL, icon: Check, tone: "primary", onPress: () => markOneRead(id) },
        ]}
      >
        <Touchable
          aria-label={`${isUnread ? "Unread, " : ""}${describeNotification(notification)}, ${timeLabel}`}
          accessibilityActions={isUnread ? [{ name: "markRead", label: MARK_READ_LABEL }] : []}
          onAccessibilityAction={() => markOneRead(id)}
          feedback="highlight"
          onPress={openIssue}
          style={styles.row}
        >
          <NotificationSummary notification={notification} isBold={isUnread} />
          <View style={styles.trailing}>
            <Text variant="metadata" color="textSecondary" isTabular>
              {timeLabel}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </View>
        </Touchable>
      </SwipeActions>
    </CardSegment>
  );
});
