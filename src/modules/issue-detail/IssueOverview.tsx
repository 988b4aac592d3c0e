import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { Text } from "@/components/Text";
import { useToday } from "@/hooks/useToday";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { formatShortDate, toCalendarDate } from "@/utils/dates";

import { IssueChips } from "./IssueChips";
import { useStyles } from "./IssueOverview.styles";
import { IssueTitle } from "./IssueTitle";
import { ParentLink } from "./ParentLink";

type IssueOverviewProps = { issue: IssueSummary };

/** The part of Issue Detail that needs only the issue's row. */
export function IssueOverview({ issue }: IssueOverviewProps) {
  const styles = useStyles();
  const today = useToday();
  const reporter = useAppSelector(selectCatalog).usersById.get(issue.reporterId);
  const creationDate = formatShortDate(toCalendarDate(new Date(issue.createdAt)), today);

  return (
    <View style={styles.overview}>
      {issue.parentId && <ParentLink parentId={issue.parentId} />}
      <IssueTitle issue={issue} />
      <Text variant="metadata" color="textSecondary" style={styles.reporter}>
        {reporter ? `Reported by ${reporter.displayName}` : "Reported"} · {creationDate}
      </Text>
      <IssueChips issue={issue} />
    </View>
  );
}
