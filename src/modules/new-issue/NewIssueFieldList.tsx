import { useState } from "react";

import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import { ListRow } from "@/components/ListRow";
import { PriorityIcon } from "@/components/PriorityIcon";
import { ProjectBadge } from "@/components/ProjectBadge";
import { StatusIcon } from "@/components/StatusIcon";
import { useIssue } from "@/hooks/useIssue";
import type { NewIssueDraft } from "@/store/issues/issueDrafts.slice";
import { PRIORITY_LABELS } from "@/utils/priorities";

import type { NewIssueFields } from "./newIssueFields";
import { NewIssueFieldSheet, type NewIssueFieldName } from "./NewIssueFieldSheet";

type NewIssueFieldListProps = {
  fields: NewIssueFields;
  parentId: string | undefined;
  isDisabled: boolean;
  onChange: (changes: Partial<NewIssueDraft>) => void;
};

export function NewIssueFieldList({
  fields,
  parentId,
  isDisabled,
  onChange,
}: NewIssueFieldListProps) {
  const [openField, setOpenField] = useState<NewIssueFieldName | null>(null);
  const { project, board, column, issueType, priority, assignee } = fields;
  const getPressProps = (field: NewIssueFieldName) => ({
    isDisabled,
    onPress: () => setOpenField(field),
  });

  return (
    <>
      <Card>
        {parentId ? (
          // A sub-issue is always in its parent's project.
          <ParentRow parentId={parentId} />
        ) : (
          <ListRow
            label="Project"
            value={project.name}
            valueLeading={<ProjectBadge project={project} size={28} />}
            {...getPressProps("project")}
          />
        )}
        {board && <ListRow label="Board" value={board.name} {...getPressProps("board")} />}
        {issueType && (
          <ListRow
            label="Type"
            value={issueType.name}
            valueLeading={<IssueTypeIcon icon={issueType.icon} size={17} />}
            {...getPressProps("type")}
          />
        )}
        {column && (
          <ListRow
            label="Status"
            value={column.name}
            valueLeading={<StatusIcon statusCategory={column.statusCategory} size={18} />}
            {...getPressProps("status")}
          />
        )}
        <ListRow
          label="Priority"
          value={PRIORITY_LABELS[priority]}
          valueLeading={<PriorityIcon priority={priority} size={17} />}
          {...getPressProps("priority")}
        />
        <ListRow
          label="Assignee"
          value={assignee?.displayName ?? "Unassigned"}
          valueLeading={<Avatar user={assignee} size={22} />}
          {...getPressProps("assignee")}
        />
      </Card>
      {openField && (
        <NewIssueFieldSheet
          field={openField}
          fields={fields}
          onChange={onChange}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

function ParentRow({ parentId }: { parentId: string }) {
  const { summary: parent } = useIssue(parentId);
  return <ListRow label="Parent" value={parent?.key ?? ""} />;
}
