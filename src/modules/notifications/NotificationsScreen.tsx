import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";

import { useListNotificationPagesInfiniteQuery } from "@/api/notifications.api";
import { ActionLink } from "@/components/ActionLink";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import {
  selectNotifications,
  selectUnreadCount,
} from "@/store/notifications/notifications.selectors";

import { NotificationList } from "./NotificationList";
import { useMarkRead } from "./useMarkRead";

export function NotificationsScreen() {
  const navigation = useNavigation();
  const { error, isFetching, hasNextPage, fetchNextPage } = useListNotificationPagesInfiniteQuery();
  const notifications = useAppSelector(selectNotifications);
  const unreadCount = useAppSelector(selectUnreadCount);
  const isOffline = useAppSelector(selectIsOffline);
  const { markAllRead } = useMarkRead();
  const newestId = notifications?.[0]?.id;
  const hasFailed = error !== undefined && !isFetching;

  function renderContent() {
    if (!notifications) {
      return (
        <QueryPlaceholder subject="your notifications" error={error} isFetching={isFetching} />
      );
    }
    if (notifications.length === 0) {
      return (
        <RefreshableEmptyState
          icon={Bell}
          title="No activity yet"
          message="Mentions, assignments and changes to issues you follow show up here."
          action={{
            label: "Notification settings",
            onPress: () => navigation.navigate("Tabs", { screen: "Settings" }),
          }}
        />
      );
    }
    return (
      <NotificationList
        notifications={notifications}
        hasNextPage={hasNextPage}
        nextPage={{ hasFailed, isFetching, onLoad: fetchNextPage }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        trailing={
          newestId && unreadCount > 0 ? (
            <ActionLink
              label="Mark all read"
              variant="chipStrong"
              color="onHeader"
              isDisabled={isOffline}
              onPress={() => markAllRead(newestId)}
            />
          ) : null
        }
      />
      {notifications && <ConnectionBanner hasStaleData={hasFailed} />}
      {renderContent()}
    </Screen>
  );
}
