import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type RefObject } from "react";
import type { TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { describeError } from "@/api/errors";
import type { Comment } from "@/api/generated";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useHaptics } from "@/hooks/useHaptics";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { draftCleared, editOpened, replyChanged } from "@/store/comments/commentDrafts.slice";
import { outboxEntryRemoved, type OutboxEntry } from "@/store/comments/commentOutbox.slice";
import { changeComment, sendComment } from "@/store/comments/comments.thunks";
import type { CommentChange } from "@/store/comments/pendingCommentChanges.slice";
import { useAppDispatch } from "@/store/hooks";
import { copyText } from "@/utils/clipboard";
import { showToast } from "@/utils/toast";

import { parseCommentBody } from "./commentHtml";
import { hasReacted } from "./reactions";

export type CommentSheetKind = "actions" | "emoji" | "reactions" | "delete" | "discard";
type CommentSheetTarget = { kind: CommentSheetKind; commentId: string };
export type CommentActions = ReturnType<typeof useCommentActions>["actions"];

/** All that can be done to a comment. `actions` keeps its identity, so rows do not render again. */
export function useCommentActions(
  issueKey: string,
  inputRef: RefObject<TextInput | null>,
  revealComment: (commentId: string) => void,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const playHaptic = useHaptics();
  const runIfOnline = useOnlineGuard();
  const [sheetTarget, setSheetTarget] = useState<CommentSheetTarget | null>(null);

  const actions = useMemo(() => {
    async function sendAndReportFailure(entry: Omit<OutboxEntry, "error">) {
      const error = await dispatch(sendComment(entry));
      if (!error) return;
      playHaptic("error");
      // On this screen the comment's own row shows the failure.
      if (navigation.isFocused()) revealComment(entry.comment.id);
      else showToast({ tone: "error", message: `Your comment on ${issueKey} wasn’t sent.` });
    }

    function sendChange(comment: Comment, change: CommentChange, failureMessage: string) {
      runIfOnline(async () => {
        playHaptic("selection");
        const error = await dispatch(changeComment(comment, change));
        if (!error) return;
        playHaptic("error");
        showToast({ tone: "error", message: `${failureMessage} ${describeError(error)}` });
      });
    }

    function focusComposer(commentId: string) {
      // Android's back button hides the keyboard without a blur, after which focus() does nothing.
      if (inputRef.current?.isFocused()) KeyboardController.setFocusTo("current");
      else inputRef.current?.focus();
      revealComment(commentId);
    }

    return {
      openSheet: (kind: CommentSheetKind, { id }: Comment) =>
        setSheetTarget({ kind, commentId: id }),

      closeSheet: () => setSheetTarget(null),

      sendEntry: (entry: Omit<OutboxEntry, "error">) =>
        runIfOnline(() => {
          playHaptic("selection");
          sendAndReportFailure(entry);
          revealComment(entry.comment.id);
        }),

      discardEntry: ({ id, issueId }: Comment) => {
        dispatch(outboxEntryRemoved(id));
        dispatch(draftCleared({ issueId, editedCommentId: id }));
      },

      startReply: ({ id, issueId }: Comment) =>
        runIfOnline(() => {
          dispatch(replyChanged({ issueId, repliedCommentId: id }));
          focusComposer(id);
        }),

      startEdit: ({ id, issueId, bodyHtml, attachments }: Comment) =>
        runIfOnline(() => {
          const draft = { body: parseCommentBody(bodyHtml), attachments, repliedCommentId: null };
          dispatch(editOpened({ issueId, editedCommentId: id, draft }));
          focusComposer(id);
        }),

      toggleReaction: (comment: Comment, emoji: string) => {
        const type = hasReacted(comment, emoji, userId) ? "removeReaction" : "addReaction";
        sendChange(comment, { type, emoji, userId }, "Your reaction wasn’t saved.");
      },

      deleteComment: (comment: Comment) => {
        dispatch(draftCleared({ issueId: comment.issueId, editedCommentId: comment.id }));
        sendChange(comment, { type: "delete" }, "Your comment wasn’t deleted.");
      },

      copyText: (comment: Comment) => copyText(parseCommentBody(comment.bodyHtml).text, "Comment"),
    };
  }, [dispatch, inputRef, issueKey, navigation, playHaptic, revealComment, runIfOnline, userId]);

  return { actions, sheetTarget };
}
