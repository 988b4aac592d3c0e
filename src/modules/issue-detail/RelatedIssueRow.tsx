import type { ReactNode } from "react";
import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import type { Tone } from "@/styles/tones";

import { IssueStatusIcon } from "./IssueStatusIcon";
import { useStyles } from "./RelatedIssueRow.styles";
import { useOpenIssue } from "./useOpenIssue";

type RelatedIssueRowProps = {
  issue: IssueSummary;
  relation?: { label: string; tone: Tone };
  /** A button beside the row. */
  trailing?: ReactNode;
};

export function RelatedIssueRow({ issue, relation, trailing }: RelatedIssueRowProps) {
  const styles = useStyles();
  const openIssue = useOpenIssue();
  const column = useAppSelector(selectCatalog).columnsById.get(issue.columnId);
  const spokenParts = [relation?.label, issue.key, issue.title, column?.name];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(", ")}
        feedback="highlight"
        onPress={() => openIssue(issue.id)}
        style={[styles.target, Boolean(trailing) && styles.targetBeforeButton]}
      >
        <IssueStatusIcon issue={issue} size={18} />
        <View style={styles.content}>
          {relation && <Pill label={relation.label} tone={relation.tone} />}
          <Text variant="chip" color="textSecondary">
            {issue.key}
          </Text>
          <Text numberOfLines={1} style={[styles.title, relation && styles.titleBelowRelation]}>
            {issue.title}
          </Text>
        </View>
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
