import type { IssueSummary } from "@/api/generated";
import { AssigneeSheet } from "@/components/pickers/AssigneeSheet";
import { DueDateSheet } from "@/components/pickers/DueDateSheet";
import { LabelSheet } from "@/components/pickers/LabelSheet";
import { PrioritySheet } from "@/components/pickers/PrioritySheet";
import { StatusSheet } from "@/components/pickers/StatusSheet";
import { TypeSheet } from "@/components/pickers/TypeSheet";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

import type { FieldPatch } from "./describeEdit";
import { useEditIssue } from "./useEditIssue";

export type IssueField = "status" | "assignee" | "priority" | "type" | "dueDate" | "labels";

type IssueFieldSheetProps = {
  issue: IssueSummary;
  field: IssueField;
  isUndoOffered?: boolean;
  onClose: () => void;
};

/** The picker for one field of an issue. Choosing a value edits the issue. */
export function IssueFieldSheet({ issue, field, isUndoOffered, onClose }: IssueFieldSheetProps) {
  const user = useCurrentUser();
  const catalog = useAppSelector(selectCatalog);
  const editIssue = useEditIssue();
  const project = catalog.projectsById.get(issue.projectId);
  const board = catalog.boardsById.get(issue.boardId);
  if (!project || !board) return null;

  const sheetProps = { subtitle: `${issue.key} · ${issue.title}`, onClose };
  const applyPatch = (patch: FieldPatch) => editIssue(issue, patch, { isUndoOffered });

  switch (field) {
    case "status":
      return (
        <StatusSheet
          {...sheetProps}
          columns={board.columns}
          value={issue.columnId}
          onSelect={(columnId) => applyPatch({ columnId })}
        />
      );
    case "assignee":
      return (
        <AssigneeSheet
          {...sheetProps}
          members={project.members}
          currentUserId={user.id}
          value={issue.assigneeId}
          onSelect={(assigneeId) => applyPatch({ assigneeId })}
        />
      );
    case "priority":
      return (
        <PrioritySheet
          {...sheetProps}
          value={issue.priority}
          onSelect={(priority) => applyPatch({ priority })}
        />
      );
    case "type":
      return (
        <TypeSheet
          {...sheetProps}
          issueTypes={project.issueTypes}
          value={issue.typeId}
          onSelect={(typeId) => applyPatch({ typeId })}
        />
      );
    case "dueDate":
      return (
        <DueDateSheet
          {...sheetProps}
          value={issue.dueDate}
          onSelect={(dueDate) => applyPatch({ dueDate })}
        />
      );
    case "labels":
      return (
        <LabelSheet
          {...sheetProps}
          labels={project.labels}
          value={issue.labelIds}
          onSelect={(labelIds) => applyPatch({ labelIds })}
        />
      );
  }
}
