import { useMemo } from "react";

import { useListIssueCommentsQuery } from "@/api/comments.api";
import { overlayComments } from "@/store/comments/overlay";
import { useAppSelector } from "@/store/hooks";

import { createThreadItems } from "./threadItems";

/** An issue's comments with everything pending applied, and the state of their request. */
export function useThreadItems(issueId: string) {
  const { currentData, error, isFetching, refetch } = useListIssueCommentsQuery(issueId);
  const outbox = useAppSelector((state) => state.commentOutbox);
  const pendingChanges = useAppSelector((state) => state.pendingCommentChanges);

  const { comments, items } = useMemo(() => {
    const entries = Object.values(outbox).filter(({ comment }) => comment.issueId === issueId);
    const overlaidComments = overlayComments(currentData ?? [], entries, pendingChanges);
    return { comments: overlaidComments, items: createThreadItems(overlaidComments) };
  }, [currentData, issueId, outbox, pendingChanges]);

  return { comments, items, isLoaded: currentData !== undefined, error, isFetching, refetch };
}
