import { Fragment } from "react";

import type { Comment } from "@/api/generated";
import { SectionHeader } from "@/components/SectionHeader";
import { Sheet } from "@/components/Sheet";

import { EmojiGrid } from "./EmojiGrid";
import { useStyles } from "./EmojiSheet.styles";
import { EMOJI_GROUPS } from "./reactions";
import type { CommentActions } from "./useCommentActions";

type EmojiSheetProps = { comment: Comment; actions: CommentActions };

export function EmojiSheet({ comment, actions }: EmojiSheetProps) {
  const styles = useStyles();
  return (
    <Sheet title="Add reaction" onClose={actions.closeSheet}>
      {EMOJI_GROUPS.map(({ title, emojis }) => (
        <Fragment key={title}>
          <SectionHeader title={title} variant="caption" style={styles.heading} />
          <EmojiGrid emojis={emojis} comment={comment} actions={actions} />
        </Fragment>
      ))}
    </Sheet>
  );
}
