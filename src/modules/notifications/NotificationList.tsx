import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef } from "react";

import type { Notification } from "@/api/generated";
import { ListCell } from "@/components/ListCell";
import { NextPageRow, type NextPageRowProps } from "@/components/NextPageRow";
import { SectionHeader } from "@/components/SectionHeader";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useToday } from "@/hooks/useToday";
import { formatDayHeading, formatRelativeTime, formatTime } from "@/utils/dates";

import { createListItems, type ListItem } from "./listItems";
import { useStyles } from "./NotificationList.styles";
import { NotificationRow } from "./NotificationRow";
import { useCurrentTime } from "./useCurrentTime";

type NotificationListProps = {
  notifications: Notification[];
  hasNextPage: boolean;
  nextPage: NextPageRowProps;
};

export function NotificationList({ notifications, hasNextPage, nextPage }: NotificationListProps) {
  const styles = useStyles();
  const today = useToday();
  const now = useCurrentTime();
  const pullToRefresh = usePullToRefresh();
  const items = useMemo(
    () => createListItems(notifications, hasNextPage),
    [hasNextPage, notifications],
  );
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === "nextPage") return <NextPageRow {...nextPage} />;
    if (item.type === "header") return <SectionHeader title={formatDayHeading(item.date, today)} />;

    const { createdAt } = item.notification;
    return (
      <NotificationRow
        notification={item.notification}
        timeLabel={item.date === today ? formatRelativeTime(createdAt, now) : formatTime(createdAt)}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="notification-list"
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}
