import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";

import type { IssueSummary } from "@/api/generated";
import { ListCell } from "@/components/ListCell";
import { NextPageRow, type NextPageRowProps } from "@/components/NextPageRow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

import { useStyles } from "./CardList.styles";
import { IssueCard } from "./IssueCard";

type ListItem = IssueSummary | NextPageRowProps;

type CardListProps = {
  issues: IssueSummary[];
  /** Undefined once the last page is loaded. */
  nextPage: NextPageRowProps | undefined;
  onMove: (issue: IssueSummary) => void;
};

const isIssue = (item: ListItem) => "id" in item;

export function CardList({ issues, nextPage, onMove }: CardListProps) {
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList<ListItem>
      ref={listRef}
      testID="card-list"
      data={nextPage ? [...issues, nextPage] : issues}
      renderItem={({ item }) =>
        isIssue(item) ? <IssueCard issue={item} onMove={onMove} /> : <NextPageRow {...item} />
      }
      CellRendererComponent={ListCell}
      keyExtractor={(item) => (isIssue(item) ? item.id : "nextPage")}
      getItemType={(item) => (isIssue(item) ? "issue" : "nextPage")}
      // Holding the position would leave a card that arrives at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}
