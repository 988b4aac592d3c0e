import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Clock from "lucide-react-native/icons/clock";
import { useRef, type ReactElement } from "react";

import type { TimeEntry } from "@/api/generated";
import { CardSegment } from "@/components/CardSegment";
import { ListCell } from "@/components/ListCell";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { SectionHeader } from "@/components/SectionHeader";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useToday } from "@/hooks/useToday";
import { formatDayHeading } from "@/utils/dates";

import { formatDuration } from "./duration";
import { useStyles } from "./EntryList.styles";
import { EntryRow } from "./EntryRow";
import { getProjectColor, type DaySummary, type WeekSummary } from "./week";

type ListItem =
  | { type: "day"; day: DaySummary }
  | { type: "entry"; entry: TimeEntry; isFirst: boolean; isLast: boolean };

type EntryListProps = {
  week: WeekSummary;
  /** Shown above the entries. */
  chart: ReactElement;
  onEdit: (entry: TimeEntry) => void;
  onDelete: (entry: TimeEntry) => void;
};

/** The days that have entries, latest first. */
function createListItems({ days }: WeekSummary): ListItem[] {
  const loggedDays = days.filter((day) => day.entries.length > 0).reverse();
  return loggedDays.flatMap((day): ListItem[] => [
    { type: "day", day },
    ...day.entries.map((entry, index) => ({
      type: "entry" as const,
      entry,
      isFirst: index === 0,
      isLast: index === day.entries.length - 1,
    })),
  ]);
}

export function EntryList({ week, chart, onEdit, onDelete }: EntryListProps) {
  const styles = useStyles();
  const today = useToday();
  const pullToRefresh = usePullToRefresh();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === "day") {
      const { date, minutes } = item.day;
      return (
        <SectionHeader title={formatDayHeading(date, today)} trailing={formatDuration(minutes)} />
      );
    }
    const { entry, isFirst, isLast } = item;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <EntryRow
          entry={entry}
          color={getProjectColor(week.projects, entry.projectId)}
          onEdit={() => onEdit(entry)}
          onDelete={() => onDelete(entry)}
        />
      </CardSegment>
    );
  }

  if (week.minutes === 0) {
    return (
      <>
        {chart}
        <RefreshableEmptyState
          icon={Clock}
          title="No time logged this week"
          message="Choose a day and add an entry."
        />
      </>
    );
  }
  return (
    <FlashList
      ref={listRef}
      testID="entry-list"
      data={createListItems(week)}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => (item.type === "day" ? item.day.date : item.entry.id)}
      getItemType={(item) => item.type}
      ListHeaderComponent={chart}
      // Holding the position of a row would push the chart out of view when a day is added.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}
