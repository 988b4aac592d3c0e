import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement } from "react";

import type { Board, Project } from "@/api/generated";
import { FloatingButton } from "@/components/FloatingButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useIssueCounts } from "@/hooks/useIssueCounts";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { ActiveFilterChips } from "@/modules/issue-filter/ActiveFilterChips";
import { FilterButton } from "@/modules/issue-filter/FilterButton";
import { createFilterOptions } from "@/modules/issue-filter/filterOptions";
import { FilterSheet } from "@/modules/issue-filter/FilterSheet";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { createCatalog } from "@/utils/catalog";
import { EMPTY_FILTER } from "@/utils/issueFilter";

import { ColumnBanner } from "./ColumnBanner";
import { ColumnPager } from "./ColumnPager";
import { ColumnStrip } from "./ColumnStrip";
import { NoColumnsState } from "./NoColumnsState";

type BoardViewProps = { title: ReactElement; project: Project; board: Board };

/** Holds one board's filter and current column, so it must be keyed by the board's id. */
export function BoardView({ title, project, board }: BoardViewProps) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const runIfOnline = useOnlineGuard();
  const isOffline = useAppSelector(selectIsOffline);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedColumnId, setSelectedColumnId] = useState<string | null>(null);
  const { counts, error: countError } = useIssueCounts({ ...filter, boardId: board.id });

  const options = useMemo(
    () => createFilterOptions(createCatalog([{ ...project, boards: [board] }]), userId),
    [board, project, userId],
  );
  const filterProps = { filter, options, onChange: setFilter };

  const { columns } = board;
  const column = columns.find(({ id }) => id === selectedColumnId) ?? columns[0];
  if (!column) {
    return (
      <>
        <ScreenHeader title={title} />
        <NoColumnsState />
      </>
    );
  }

  const columnProps = { columns, currentColumn: column, onSelect: setSelectedColumnId };
  const openNewIssue = () =>
    runIfOnline(() => navigation.navigate("NewIssue", { boardId: board.id, columnId: column.id }));

  return (
    <>
      <ScreenHeader
        title={title}
        trailing={<FilterButton filter={filter} onPress={() => setIsFilterOpen(true)} />}
      >
        <ColumnStrip {...columnProps} counts={counts} />
      </ScreenHeader>
      <ColumnBanner column={column} filter={filter} hasStaleCounts={countError !== undefined} />
      <ActiveFilterChips {...filterProps} />
      <ColumnPager
        {...columnProps}
        filter={filter}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
        onCreateIssue={openNewIssue}
      />
      <FloatingButton label="New issue" isDisabled={isOffline} onPress={openNewIssue} />
      {isFilterOpen && (
        <FilterSheet
          {...filterProps}
          matchCount={counts?.reduce((total, { count }) => total + count, 0)}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}
