import FunnelX from "lucide-react-native/icons/funnel-x";
import Inbox from "lucide-react-native/icons/inbox";
import { View } from "react-native";

import type { Column, IssueSummary } from "@/api/generated";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { useIssuePages } from "@/hooks/useIssuePages";
import { countFilterValues, type IssueFilter } from "@/utils/issueFilter";

import { CardList } from "./CardList";
import { useStyles } from "./ColumnPage.styles";
import { createColumnQuery } from "./columnQuery";
import { ColumnSkeleton } from "./ColumnSkeleton";

type ColumnPageProps = {
  column: Column;
  filter: IssueFilter;
  onMove: (issue: IssueSummary) => void;
  onClearFilter: () => void;
  onCreateIssue: () => void;
};

export function ColumnPage({
  column,
  filter,
  onMove,
  onClearFilter,
  onCreateIssue,
}: ColumnPageProps) {
  const styles = useStyles();
  const { issues, error, isFetching, hasNextPage, fetchNextPage } = useIssuePages(
    createColumnQuery(column, filter),
  );

  function renderContent() {
    if (!issues) {
      return (
        <QueryPlaceholder
          subject="this column"
          error={error}
          isFetching={isFetching}
          skeleton={<ColumnSkeleton />}
        />
      );
    }
    if (issues.length > 0 || hasNextPage) {
      const hasFailed = error !== undefined && !isFetching;
      const nextPage = hasNextPage ? { hasFailed, isFetching, onLoad: fetchNextPage } : undefined;
      // The key returns the list to its top when the filter changes.
      return (
        <CardList
          key={JSON.stringify(filter)}
          issues={issues}
          nextPage={nextPage}
          onMove={onMove}
        />
      );
    }
    if (countFilterValues(filter) > 0) {
      return (
        <RefreshableEmptyState
          icon={FunnelX}
          title="No issues match these filters"
          message="Try another column, or remove a filter to see more."
          action={{ label: "Clear filters", onPress: onClearFilter }}
        />
      );
    }
    return (
      <RefreshableEmptyState
        icon={Inbox}
        title="No issues in this column"
        message="Hold any card to move it here."
        action={{ label: "Create an issue", onPress: onCreateIssue }}
      />
    );
  }

  return (
    <View role="tabpanel" aria-label={column.name} style={styles.page}>
      {renderContent()}
    </View>
  );
}
