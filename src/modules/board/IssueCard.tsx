import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { DueDateBadge } from "@/components/DueDateBadge";
import { IssueTypeIcon } from "@/components/IssueTypeIcon";
import { LabelTag } from "@/components/LabelTag";
import { PriorityIcon } from "@/components/PriorityIcon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHaptics } from "@/hooks/useHaptics";
import { useToday } from "@/hooks/useToday";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { getIssueAssignee, getIssueLabels } from "@/utils/catalog";
import { describeIssue } from "@/utils/describeIssue";

import { useStyles } from "./IssueCard.styles";
import { StatusPill } from "./StatusPill";

type IssueCardProps = { issue: IssueSummary; onMove: (issue: IssueSummary) => void };

export const IssueCard = memo(function IssueCard({ issue, onMove }: IssueCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const playHaptic = useHaptics();
  const catalog = useAppSelector(selectCatalog);
  const column = catalog.columnsById.get(issue.columnId);
  const issueType = catalog.issueTypesById.get(issue.typeId);
  const [firstLabel, ...otherLabels] = getIssueLabels(catalog, issue);

  function handleLongPress() {
    playHaptic("selection");
    onMove(issue);
  }

  return (
    <View style={styles.card}>
      <Touchable
        feedback="highlight"
        aria-label={describeIssue(issue, catalog, today)}
        accessibilityActions={[{ name: "changeStatus", label: "Change status" }]}
        onAccessibilityAction={() => onMove(issue)}
        onPress={() => navigation.navigate("IssueDetail", { issueId: issue.id })}
        onLongPress={handleLongPress}
        style={styles.body}
      >
        <View style={styles.metadataLine}>
          <View style={styles.attributes}>
            {issueType && <IssueTypeIcon icon={issueType.icon} size={15} />}
            <Text variant="metadataMedium" color="textSecondary">
              {issue.key}
            </Text>
            <PriorityIcon priority={issue.priority} size={16} />
          </View>
          <DueDateBadge dueDate={issue.dueDate} isDone={column?.statusCategory === "done"} />
        </View>
        <Text variant="optionMedium" numberOfLines={3}>
          {issue.title}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        {column && (
          <StatusPill issueKey={issue.key} column={column} onPress={() => onMove(issue)} />
        )}
        <View aria-hidden style={styles.footerDetails}>
          <View style={styles.labels}>
            {firstLabel && <LabelTag label={firstLabel} />}
            {otherLabels.length > 0 && (
              <Text variant="metadata" color="textSecondary">
                +{otherLabels.length}
              </Text>
            )}
          </View>
          <Avatar user={getIssueAssignee(catalog, issue)} size={26} />
        </View>
      </View>
    </View>
  );
});
