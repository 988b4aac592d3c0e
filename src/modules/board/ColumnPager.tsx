import { useCallback, useState } from "react";
import { View } from "react-native";

import { useAdapters } from "@/adapters/context";
import type { Column, IssueSummary } from "@/api/generated";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { IssueFieldSheet } from "@/modules/issue-edit/IssueFieldSheet";
import type { IssueFilter } from "@/utils/issueFilter";

import { ColumnPage } from "./ColumnPage";

type ColumnPagerProps = {
  columns: Column[];
  currentColumn: Column;
  filter: IssueFilter;
  onSelect: (columnId: string) => void;
  onClearFilter: () => void;
  onCreateIssue: () => void;
};

/** Shows one column at a time. Only the current column and its neighbours are mounted and loaded. */
export function ColumnPager({ columns, currentColumn, onSelect, ...pageProps }: ColumnPagerProps) {
  const { Pager } = useAdapters();
  const runIfOnline = useOnlineGuard();
  const [issueToMove, setIssueToMove] = useState<IssueSummary | null>(null);
  const pageIndex = columns.indexOf(currentColumn);

  const openStatusPicker = useCallback(
    (issue: IssueSummary) => runIfOnline(() => setIssueToMove(issue)),
    [runIfOnline],
  );

  return (
    <>
      <Pager
        pageIndex={pageIndex}
        onPageChange={(nextPageIndex) => onSelect((columns[nextPageIndex] ?? currentColumn).id)}
      >
        {columns.map((column, columnIndex) =>
          Math.abs(columnIndex - pageIndex) <= 1 ? (
            <ColumnPage key={column.id} {...pageProps} column={column} onMove={openStatusPicker} />
          ) : (
            <View key={column.id} />
          ),
        )}
      </Pager>
      {issueToMove && (
        <IssueFieldSheet
          issue={issueToMove}
          field="status"
          isUndoOffered
          onClose={() => setIssueToMove(null)}
        />
      )}
    </>
  );
}
