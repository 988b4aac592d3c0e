import { StackActions, useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/context";
import type { Notification } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { ANIMATION_DURATION_MS } from "@/styles/metrics";

import { describeNotification } from "./notificationEvents";
import { NotificationSummary } from "./NotificationSummary";
import { useStyles } from "./PushBanner.styles";
import { useMarkRead } from "./useMarkRead";

const VISIBLE_DURATION_MS = 6000;

/** Shows the newest notification from PushService above the current screen. */
export function PushBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { pushService } = useAdapters();
  const { markOpened } = useMarkRead();
  const [notification, setNotification] = useState<Notification | null>(null);

  useEffect(() => pushService?.onReceive(setNotification), [pushService]);

  useEffect(() => {
    if (!notification) return;
    AccessibilityInfo.announceForAccessibility(describeNotification(notification));
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;

  const openIssue = () => {
    const { issueId, commentId } = notification;
    setNotification(null);
    markOpened(notification);
    // Pushed, because navigating would replace an issue that is already open.
    navigation.dispatch(
      StackActions.push("IssueDetail", { issueId, commentId: commentId ?? undefined }),
    );
  };

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOutUp.duration(ANIMATION_DURATION_MS)}
      style={[styles.banner, { top: insets.top + 4 }]}
    >
      <Touchable
        aria-label={`New notification, ${describeNotification(notification)}`}
        onPress={openIssue}
        style={styles.content}
      >
        <NotificationSummary notification={notification} isBold />
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss"
        color="textSecondary"
        onPress={() => setNotification(null)}
      />
    </Animated.View>
  );
}
