import Copy from "lucide-react-native/icons/copy";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Link from "lucide-react-native/icons/link";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";

import type { IssueSummary } from "@/api/generated";
import { ActionSheet, type SheetAction } from "@/components/ActionSheet";
import { IconButton } from "@/components/IconButton";
import { BoardSheet } from "@/components/pickers/BoardSheet";
import { copyIssueKey, copyIssueUrl } from "@/modules/issue-edit/copyIssueKey";
import { useEditIssue } from "@/modules/issue-edit/useEditIssue";
import { selectCatalog } from "@/store/catalog.selectors";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { findClosestColumn } from "@/utils/columns";

import { IssueSearchSheet } from "./IssueSearchSheet";

type IssueMenuProps = { issue: IssueSummary };

export function IssueMenu({ issue }: IssueMenuProps) {
  const catalog = useAppSelector(selectCatalog);
  const isOffline = useAppSelector(selectIsOffline);
  const editIssue = useEditIssue();
  const [openSheet, setOpenSheet] = useState<"menu" | "board" | "parent" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const projectBoards = catalog.projectsById.get(issue.projectId)?.boards ?? [];
  const boards = projectBoards.filter((board) => board.columns.length > 0);

  function moveToBoard(boardId: string) {
    const board = catalog.boardsById.get(boardId);
    const column = board && findClosestColumn(board, catalog.columnsById.get(issue.columnId));
    if (!column || boardId === issue.boardId) return;
    editIssue(issue, { boardId, columnId: column.id }, { isUndoOffered: true });
  }

  /** The server rejects the longer cycles, which a row does not reveal. */
  function canBeParent({ id, projectId, parentId }: IssueSummary) {
    return projectId === issue.projectId && id !== issue.id && parentId !== issue.id;
  }

  const actions: SheetAction[] = [
    { label: "Copy key", icon: Copy, onPress: () => copyIssueKey(issue.key) },
    { label: "Copy link", icon: Link, onPress: () => copyIssueUrl(issue.key) },
    {
      label: "Move to board",
      icon: SquareKanban,
      value: catalog.boardsById.get(issue.boardId)?.name,
      isDisabled: isOffline || boards.length < 2,
      onPress: () => setOpenSheet("board"),
    },
    {
      label: issue.parentId ? "Change parent" : "Set parent",
      icon: CornerLeftUp,
      isDisabled: isOffline,
      onPress: () => setOpenSheet("parent"),
    },
  ];
  if (issue.parentId) {
    actions.push({
      label: "Remove from parent",
      icon: Unlink,
      isDisabled: isOffline,
      onPress: () => editIssue(issue, { parentId: null }, { isUndoOffered: true }),
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet("menu")} />
      {openSheet === "menu" && (
        <ActionSheet
          title={issue.key}
          subtitle={issue.title}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === "board" && (
        <BoardSheet
          title="Move to board"
          subtitle={`${issue.key} · ${issue.title}`}
          boards={boards}
          value={issue.boardId}
          onSelect={moveToBoard}
          onClose={closeSheet}
        />
      )}
      {openSheet === "parent" && (
        <IssueSearchSheet
          title={`Parent of ${issue.key}`}
          suggestedBoardId={issue.boardId}
          canSelect={canBeParent}
          onSelect={(parent) => editIssue(issue, { parentId: parent.id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
