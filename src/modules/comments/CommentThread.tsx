import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { useListIssueCommentsQuery } from "@/api/comments.api";
import type { IssueSummary } from "@/api/generated";
import { Text } from "@/components/Text";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";

type CommentThreadProps = {
  issue: IssueSummary;
  /** Scrolls with the comments, above them. */
  header: ReactElement;
  /** The comment to scroll to and highlight. */
  focusedCommentId?: string;
};

/** Issue Detail's list and composer. It fills the space under the top bar. */
export function CommentThread({ issue, header }: CommentThreadProps) {
  const { currentData: comments } = useListIssueCommentsQuery(issue.id);
  return (
    <FlashList
      data={comments}
      renderItem={({ item }) => <Text>{item.bodyHtml}</Text>}
      ListHeaderComponent={header}
      {...usePullToRefresh()}
    />
  );
}
