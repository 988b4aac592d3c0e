import { AssigneeSheet } from "@/components/pickers/AssigneeSheet";
import { BoardSheet } from "@/components/pickers/BoardSheet";
import { PrioritySheet } from "@/components/pickers/PrioritySheet";
import { ProjectSheet } from "@/components/pickers/ProjectSheet";
import { StatusSheet } from "@/components/pickers/StatusSheet";
import { TypeSheet } from "@/components/pickers/TypeSheet";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import type { NewIssueDraft } from "@/store/issues/issueDrafts.slice";

import type { NewIssueFields } from "./newIssueFields";

export type NewIssueFieldName = "project" | "board" | "type" | "status" | "priority" | "assignee";

type NewIssueFieldSheetProps = {
  field: NewIssueFieldName;
  fields: NewIssueFields;
  onChange: (changes: Partial<NewIssueDraft>) => void;
  onClose: () => void;
};

export function NewIssueFieldSheet({ field, fields, onChange, onClose }: NewIssueFieldSheetProps) {
  const user = useCurrentUser();
  const { projects } = useAppSelector(selectCatalog);
  const { project, board } = fields;

  switch (field) {
    case "project":
      return (
        <ProjectSheet
          projects={projects}
          value={project.id}
          onSelect={(projectId) => onChange({ projectId })}
          onClose={onClose}
        />
      );
    case "board":
      return (
        <BoardSheet
          subtitle={project.name}
          boards={project.boards}
          value={board?.id}
          onSelect={(boardId) => onChange({ boardId })}
          onClose={onClose}
        />
      );
    case "type":
      return (
        <TypeSheet
          issueTypes={project.issueTypes}
          value={fields.issueType?.id}
          onSelect={(typeId) => onChange({ typeId })}
          onClose={onClose}
        />
      );
    case "status":
      return (
        <StatusSheet
          columns={board?.columns ?? []}
          value={fields.column?.id}
          onSelect={(columnId) => onChange({ columnId })}
          onClose={onClose}
        />
      );
    case "priority":
      return (
        <PrioritySheet
          value={fields.priority}
          onSelect={(priority) => onChange({ priority })}
          onClose={onClose}
        />
      );
    case "assignee":
      return (
        <AssigneeSheet
          members={project.members}
          currentUserId={user.id}
          value={fields.assignee?.id ?? null}
          onSelect={(assigneeId) => onChange({ assigneeId })}
          onClose={onClose}
        />
      );
  }
}
