import { memo } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";

import type { Comment } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { useHaptics } from "@/hooks/useHaptics";
import { AttachmentGallery } from "@/modules/attachments/AttachmentGallery";
import { RichText } from "@/modules/rich-text/RichText";
import { useAppSelector } from "@/store/hooks";

import { CommentByline } from "./CommentByline";
import { AVATAR_SIZE, REPLY_AVATAR_SIZE, useStyles } from "./CommentRow.styles";
import { ReactionBar } from "./ReactionBar";
import { SendFailure } from "./SendFailure";
import { useAuthor } from "./useAuthor";
import type { CommentActions } from "./useCommentActions";

type CommentRowProps = {
  comment: Comment;
  isReply: boolean;
  isHighlighted: boolean;
  actions: CommentActions;
};

export const CommentRow = memo(function CommentRow({
  comment,
  isReply,
  isHighlighted,
  actions,
}: CommentRowProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const author = useAuthor(comment.authorId);
  const outboxEntry = useAppSelector((state) => state.commentOutbox[comment.id]);

  function openActions() {
    playHaptic("selection");
    actions.openSheet("actions", comment);
  }

  return (
    // Screen readers reach the same actions through the byline's button.
    <Pressable
      testID="comment"
      accessible={false}
      tabIndex={-1}
      onLongPress={openActions}
      style={[styles.row, isReply && styles.reply]}
    >
      {isHighlighted && (
        <Animated.View testID="comment-highlight" exiting={FadeOut} style={styles.highlight} />
      )}
      <Avatar user={author} size={isReply ? REPLY_AVATAR_SIZE : AVATAR_SIZE} />
      <View style={styles.content}>
        <CommentByline
          comment={comment}
          authorName={author.displayName}
          outboxEntry={outboxEntry}
          onActionsPress={openActions}
        />
        <View style={styles.body}>
          {comment.bodyHtml !== "" && (
            <RichText html={comment.bodyHtml} attachments={comment.attachments} />
          )}
          {comment.attachments.length > 0 && (
            <AttachmentGallery key={comment.id} attachments={comment.attachments} />
          )}
          {outboxEntry?.error ? (
            <SendFailure entry={outboxEntry} actions={actions} />
          ) : (
            <ReactionBar
              comment={comment}
              authorName={author.displayName}
              isDisabled={outboxEntry?.needsCreate}
              actions={actions}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
});
