import { useState } from "react";
import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Chip } from "@/components/Chip";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import { PriorityIcon } from "@/components/PriorityIcon";
import { StatusIcon } from "@/components/StatusIcon";
import { IssueFieldSheet, type IssueField } from "@/modules/issue-edit/IssueFieldSheet";
import { selectCatalog } from "@/store/catalog.selectors";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { getIssueAssignee, getIssueLabels } from "@/utils/catalog";
import { PRIORITY_LABELS } from "@/utils/priorities";

import { DueDateChip } from "./DueDateChip";
import { useStyles } from "./IssueChips.styles";
import { LabelsChip } from "./LabelsChip";

type IssueChipsProps = { issue: IssueSummary };

export function IssueChips({ issue }: IssueChipsProps) {
  const styles = useStyles();
  const catalog = useAppSelector(selectCatalog);
  const isOffline = useAppSelector(selectIsOffline);
  const [openField, setOpenField] = useState<IssueField | null>(null);
  const column = catalog.columnsById.get(issue.columnId);
  const issueType = catalog.issueTypesById.get(issue.typeId);
  const assignee = getIssueAssignee(catalog, issue);

  const getPressProps = (field: IssueField) => ({
    isDisabled: isOffline,
    onPress: () => setOpenField(field),
  });
  const getLabelProps = (fieldName: string, label: string) => ({
    label,
    accessibilityLabel: `${fieldName}: ${label}`,
  });

  return (
    <View style={styles.chips}>
      {column && (
        <Chip
          {...getLabelProps("Status", column.name)}
          {...getPressProps("status")}
          leading={<StatusIcon statusCategory={column.statusCategory} size={16} />}
        />
      )}
      <Chip
        {...getLabelProps("Assignee", assignee?.displayName ?? "Unassigned")}
        {...getPressProps("assignee")}
        leading={<Avatar user={assignee} size={20} />}
      />
      <Chip
        {...getLabelProps("Priority", PRIORITY_LABELS[issue.priority])}
        {...getPressProps("priority")}
        leading={<PriorityIcon priority={issue.priority} size={16} />}
      />
      {issueType && (
        <Chip
          {...getLabelProps("Type", issueType.name)}
          {...getPressProps("type")}
          leading={<IssueTypeIcon icon={issueType.icon} size={16} />}
        />
      )}
      <DueDateChip
        dueDate={issue.dueDate}
        isDone={column?.statusCategory === "done"}
        {...getPressProps("dueDate")}
      />
      <LabelsChip labels={getIssueLabels(catalog, issue)} {...getPressProps("labels")} />
      {openField && (
        <IssueFieldSheet issue={issue} field={openField} onClose={() => setOpenField(null)} />
      )}
    </View>
  );
}
