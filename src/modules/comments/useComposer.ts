import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useStore } from "react-redux";

import type { Comment } from "@/api/generated";
import { LIMITS } from "@/api/limits.generated";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import {
  draftBodyChanged,
  draftCleared,
  replyChanged,
  selectDraft,
  selectEditedCommentId,
  type CommentBody,
} from "@/store/comments/commentDrafts.slice";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { RootState } from "@/store/types";

import { parseCommentBody, serializeCommentBody } from "./commentHtml";
import type { CommentActions } from "./useCommentActions";
import { useDraftUploads } from "./useDraftUploads";

type CommentContent = Pick<Comment, "bodyHtml" | "attachments">;

/** Compares in the composer's own markup, which the server's sanitiser rewrites. */
function hasSameContent(comment: Comment, { bodyHtml, attachments }: CommentContent) {
  return (
    serializeCommentBody(parseCommentBody(comment.bodyHtml)) === bodyHtml &&
    attachments.map(({ id }) => id).join() === comment.attachments.map(({ id }) => id).join()
  );
}

/** The composer's draft: the issue's next comment or, while one is being edited, that edit. */
export function useComposer(issueId: string, comments: Comment[], actions: CommentActions) {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const authorId = useCurrentUser().id;
  const isOffline = useAppSelector(selectIsOffline);
  const findComment = (commentId: string | null | undefined) =>
    comments.find(({ id, deleted }) => id === commentId && !deleted);

  const editedComment = findComment(
    useAppSelector((state) => selectEditedCommentId(state, issueId)),
  );
  const target = { issueId, editedCommentId: editedComment?.id };
  const draft = useAppSelector((state) => selectDraft(state, target));
  const repliedComment = findComment(draft.repliedCommentId);

  const uploads = useDraftUploads(target);

  const bodyHtml = useMemo(() => serializeCommentBody(draft.body), [draft.body]);
  const content = { bodyHtml, attachments: draft.attachments };
  const hasContent = bodyHtml !== "" || draft.attachments.length > 0;
  const isTooLong = bodyHtml.length > LIMITS.commentLength;

  function closeDraft() {
    uploads.resetUploads();
    dispatch(draftCleared(target));
  }

  function sendNewComment() {
    const comment: Comment = {
      ...content,
      id: randomUUID(),
      issueId,
      parentCommentId: repliedComment?.parentCommentId ?? repliedComment?.id ?? null,
      authorId,
      createdAt: new Date().toISOString(),
      editedAt: null,
      deleted: false,
      reactions: [],
    };
    actions.sendEntry({ comment, needsCreate: true, needsUpdate: false });
  }

  function sendEdit(comment: Comment) {
    const failedEntry = store.getState().commentOutbox[comment.id];
    if (!failedEntry && hasSameContent(comment, content)) return;
    const needsCreate = failedEntry?.needsCreate ?? false;
    actions.sendEntry({ comment: { ...comment, ...content }, needsCreate, needsUpdate: true });
  }

  function sendDraft() {
    const state = store.getState();
    // A second tap can arrive before the render that disables the button.
    if (selectDraft(state, target) !== draft || selectIsOffline(state)) return;
    if (editedComment) sendEdit(editedComment);
    else sendNewComment();
    closeDraft();
  }

  return {
    body: draft.body,
    editedComment,
    repliedComment,
    uploads,
    isOffline,
    isTooLong,
    canSend: hasContent && !isTooLong && !isOffline && !uploads.hasUnfinishedUploads,
    changeBody: (body: CommentBody) => dispatch(draftBodyChanged({ target, body })),
    cancelReply: () => dispatch(replyChanged({ issueId, repliedCommentId: null })),
    hasUnsavedEdit: () => editedComment !== undefined && !hasSameContent(editedComment, content),
    closeDraft,
    sendDraft,
  };
}

export type Composer = ReturnType<typeof useComposer>;
