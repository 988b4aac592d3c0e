import SquareKanban from "lucide-react-native/icons/square-kanban";
import { useState } from "react";

import { ConnectionBanner } from "@/components/ConnectionBanner";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { selectProjectsQuery } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

import { resolveBoardSelection } from "./boardSelection";
import { BoardSwitcherSheet } from "./BoardSwitcherSheet";
import { BoardTitle } from "./BoardTitle";
import { BoardView } from "./BoardView";
import { ColumnSkeleton } from "./ColumnSkeleton";
import { NoProjectsState } from "./NoProjectsState";

export function BoardScreen() {
  const { data, error, isLoading } = useAppSelector(selectProjectsQuery);
  const settings = useAppSelector((state) => state.settings);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  if (!data) {
    return (
      <Screen>
        <ScreenHeader title="Board" />
        <QueryPlaceholder
          subject="your projects"
          error={error}
          isFetching={isLoading}
          skeleton={<ColumnSkeleton />}
        />
      </Screen>
    );
  }

  const selection = resolveBoardSelection(data.items, settings);
  if (!selection) {
    return (
      <Screen>
        <ScreenHeader title="Board" />
        <ConnectionBanner />
        <NoProjectsState />
      </Screen>
    );
  }

  const { project, board } = selection;
  const openSwitcher = () => setIsSwitcherOpen(true);
  const title = <BoardTitle project={project} board={board} onPress={openSwitcher} />;

  return (
    <Screen>
      {board ? (
        <BoardView key={board.id} title={title} project={project} board={board} />
      ) : (
        <>
          <ScreenHeader title={title} />
          <ConnectionBanner />
          <RefreshableEmptyState
            icon={SquareKanban}
            title="No boards in this project"
            message="Ask your organisation’s administrator to add one."
            action={
              data.items.length > 1 ? { label: "Switch project", onPress: openSwitcher } : undefined
            }
          />
        </>
      )}
      {isSwitcherOpen && (
        <BoardSwitcherSheet
          projects={data.items}
          selection={selection}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </Screen>
  );
}
