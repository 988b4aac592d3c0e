import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { useToday } from "@/hooks/useToday";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { getIssueAssignee, getIssueLabels } from "@/utils/catalog";
import { describeIssue } from "@/utils/describeIssue";

import { Avatar } from "./Avatar";
import { DueDateBadge } from "./DueDateBadge";
import { HighlightedText } from "./HighlightedText";
import { useStyles } from "./IssueRow.styles";
import { IssueTypeIcon } from "./IssueTypeIcon";
import { LabelTag } from "./LabelTag";
import { PriorityIcon } from "./PriorityIcon";
import { StatusIcon } from "./StatusIcon";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

type IssueRowProps = {
  issue: IssueSummary;
  /** The search term to highlight in the title and the key. */
  search: string;
  isAssigneeShown: boolean;
  /** What the row's gestures do, for screen readers. */
  screenReaderActions: Action[];
  onPress: () => void;
  onLongPress: () => void;
  onStatusPress: () => void;
};

export function IssueRow({
  issue,
  search,
  isAssigneeShown,
  screenReaderActions,
  onPress,
  onLongPress,
  onStatusPress,
}: IssueRowProps) {
  const styles = useStyles();
  const today = useToday();
  const catalog = useAppSelector(selectCatalog);
  const column = catalog.columnsById.get(issue.columnId);
  const issueType = catalog.issueTypesById.get(issue.typeId);
  const [firstLabel] = getIssueLabels(catalog, issue);
  const isDone = column?.statusCategory === "done";
  const isKeyMatch = search.trim().toUpperCase() === issue.key;

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={describeIssue(issue, catalog, today)}
        accessibilityActions={screenReaderActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          screenReaderActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.row}
      >
        <View style={styles.titleLine}>
          <HighlightedText
            text={issue.title}
            search={search}
            variant="bodyMedium"
            color={isDone ? "textSecondary" : "text"}
            numberOfLines={2}
            style={styles.title}
          />
          {isAssigneeShown && <Avatar user={getIssueAssignee(catalog, issue)} size={22} />}
        </View>
        <View style={styles.metadataLine}>
          <View style={styles.attributes}>
            {issueType && <IssueTypeIcon icon={issueType.icon} size={15} />}
            <HighlightedText
              text={issue.key}
              search={isKeyMatch ? search : ""}
              variant="metadataMedium"
              color="textSecondary"
            />
            <PriorityIcon priority={issue.priority} size={16} />
            {firstLabel && (
              <View style={styles.label}>
                <LabelTag label={firstLabel} />
              </View>
            )}
          </View>
          <DueDateBadge dueDate={issue.dueDate} isDone={isDone} />
        </View>
      </Touchable>
      {column && (
        <Touchable
          aria-label={`Status of ${issue.key}: ${column.name}`}
          onPress={onStatusPress}
          style={styles.statusButton}
        >
          <StatusIcon statusCategory={column.statusCategory} size={20} />
        </Touchable>
      )}
    </View>
  );
}
