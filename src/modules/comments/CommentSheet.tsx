import type { Comment } from "@/api/generated";
import { ConfirmSheet } from "@/components/ConfirmSheet";

import { CommentActionSheet } from "./CommentActionSheet";
import { EmojiSheet } from "./EmojiSheet";
import { ReactionsSheet } from "./ReactionsSheet";
import type { CommentActions, CommentSheetKind } from "./useCommentActions";

type CommentSheetProps = { kind: CommentSheetKind; comment: Comment; actions: CommentActions };

export function CommentSheet({ kind, comment, actions }: CommentSheetProps) {
  switch (kind) {
    case "actions":
      return <CommentActionSheet comment={comment} actions={actions} />;
    case "emoji":
      return <EmojiSheet comment={comment} actions={actions} />;
    case "reactions":
      return <ReactionsSheet reactions={comment.reactions} onClose={actions.closeSheet} />;
    case "delete":
      return (
        <ConfirmSheet
          title="Delete this comment?"
          message="Its text, files and reactions will be removed for everyone. Any replies stay."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => actions.deleteComment(comment)}
          onClose={actions.closeSheet}
        />
      );
    case "discard":
      return (
        <ConfirmSheet
          title="Discard what you wrote?"
          message="It hasn’t been sent, and you won’t be able to get it back."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => actions.discardEntry(comment)}
          onClose={actions.closeSheet}
        />
      );
  }
}
