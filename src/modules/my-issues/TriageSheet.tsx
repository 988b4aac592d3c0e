import Calendar from "lucide-react-native/icons/calendar";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import User from "lucide-react-native/icons/user";

import type { IssueSummary } from "@/api/generated";
import { ActionSheet } from "@/components/ActionSheet";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { copyIssueKey } from "@/modules/issue-edit/copyIssueKey";
import { IssueFieldSheet, type IssueField } from "@/modules/issue-edit/IssueFieldSheet";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { getIssueAssignee } from "@/utils/catalog";
import { formatShortDate } from "@/utils/dates";
import { PRIORITY_LABELS } from "@/utils/priorities";

/** The issue to edit, and the field if one has been chosen. */
export type TriageTarget = { issue: IssueSummary; field?: IssueField };

type TriageSheetProps = {
  target: TriageTarget;
  onTargetChange: (target: TriageTarget | null) => void;
};

/** A row's menu of actions, or the picker that was chosen from it. */
export function TriageSheet({ target: { issue, field }, onTargetChange }: TriageSheetProps) {
  const catalog = useAppSelector(selectCatalog);
  const runIfOnline = useOnlineGuard();
  const closeSheet = () => onTargetChange(null);
  const openPicker = (nextField: IssueField) =>
    runIfOnline(() => onTargetChange({ issue, field: nextField }));

  if (field)
    return <IssueFieldSheet issue={issue} field={field} isUndoOffered onClose={closeSheet} />;

  return (
    <ActionSheet
      title={issue.key}
      subtitle={issue.title}
      actions={[
        {
          label: "Status",
          icon: CircleDashed,
          value: catalog.columnsById.get(issue.columnId)?.name,
          onPress: () => openPicker("status"),
        },
        {
          label: "Priority",
          icon: Flag,
          value: PRIORITY_LABELS[issue.priority],
          onPress: () => openPicker("priority"),
        },
        {
          label: "Assignee",
          icon: User,
          value: getIssueAssignee(catalog, issue)?.displayName ?? "Unassigned",
          onPress: () => openPicker("assignee"),
        },
        {
          label: "Due date",
          icon: Calendar,
          value: issue.dueDate ? formatShortDate(issue.dueDate) : "None",
          onPress: () => openPicker("dueDate"),
        },
        { label: "Copy key", icon: Copy, onPress: () => copyIssueKey(issue.key) },
      ]}
      onClose={closeSheet}
    />
  );
}
