import { View } from "react-native";

import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Screen } from "@/components/Screen";
import { useIssue } from "@/hooks/useIssue";
import { AttachmentSection } from "@/modules/attachments/AttachmentSection";
import { CommentThread } from "@/modules/comments/CommentThread";
import { DescriptionSection } from "@/modules/description/DescriptionSection";

import { DetailPlaceholder } from "./DetailPlaceholder";
import { IssueDetailHeader } from "./IssueDetailHeader";
import { IssueOverview } from "./IssueOverview";
import { IssuePlaceholder } from "./IssuePlaceholder";
import { LinkSection } from "./LinkSection";
import { SubIssueSection } from "./SubIssueSection";

type IssueDetailProps = { issueId: string; focusedCommentId?: string };

export function IssueDetail({ issueId, focusedCommentId }: IssueDetailProps) {
  const { issue, summary, isGone, error, isFetching } = useIssue(issueId);

  if (!summary || isGone) {
    return (
      <IssuePlaceholder
        issueKey={summary?.key}
        isGone={isGone}
        error={error}
        isFetching={isFetching}
      />
    );
  }

  const sections = (
    <View>
      <IssueOverview issue={summary} />
      {issue ? (
        <>
          <DescriptionSection issue={issue} />
          <AttachmentSection issue={issue} />
          <SubIssueSection issue={issue} />
          <LinkSection issue={issue} />
        </>
      ) : (
        <DetailPlaceholder error={error} isFetching={isFetching} />
      )}
    </View>
  );

  return (
    <Screen background="surface">
      <IssueDetailHeader summary={summary} issue={issue} />
      <ConnectionBanner hasStaleData={issue !== undefined && error !== undefined && !isFetching} />
      <CommentThread issue={summary} header={sections} focusedCommentId={focusedCommentId} />
    </Screen>
  );
}
