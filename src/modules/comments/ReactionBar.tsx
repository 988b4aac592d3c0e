import SmilePlus from "lucide-react-native/icons/smile-plus";
import { View } from "react-native";

import type { Comment } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { formatCount } from "@/utils/plural";

import { REACTION_HEIGHT, useStyles } from "./ReactionBar.styles";
import type { CommentActions } from "./useCommentActions";

const HIT_SLOP = {
  top: getHitSlop(REACTION_HEIGHT),
  bottom: getHitSlop(REACTION_HEIGHT),
  left: 3,
  right: 3,
};

type ReactionBarProps = {
  comment: Comment;
  authorName: string;
  /** True until the comment exists on the server. The bar keeps its space meanwhile. */
  isDisabled?: boolean;
  actions: CommentActions;
};

export function ReactionBar({ comment, authorName, isDisabled, actions }: ReactionBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const userId = useCurrentUser().id;
  const runIfOnline = useOnlineGuard();

  return (
    <View style={[styles.bar, isDisabled && styles.disabled]}>
      {comment.reactions.map(({ emoji, userIds }) => {
        const isMine = userIds.includes(userId);
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${formatCount(userIds.length, "reaction")}${isMine ? ", including yours" : ""}`}
            aria-selected={isMine}
            hitSlop={HIT_SLOP}
            onPress={() => actions.toggleReaction(comment, emoji)}
            onLongPress={() => actions.openSheet("reactions", comment)}
            style={[styles.reaction, isMine && styles.mine]}
          >
            <Text variant="chip">{emoji}</Text>
            <Text variant="metadataStrong" color={isMine ? "primary" : "text"} isTabular>
              {userIds.length}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        aria-label="Add reaction"
        isDisabled={isDisabled}
        hitSlop={HIT_SLOP}
        onPress={() => runIfOnline(() => actions.openSheet("emoji", comment))}
        style={styles.reaction}
      >
        <SmilePlus size={16} color={colors.textSecondary} />
      </Touchable>
      <Touchable
        aria-label={`Reply to ${authorName}`}
        isDisabled={isDisabled}
        hitSlop={HIT_SLOP}
        onPress={() => actions.startReply(comment)}
        style={styles.reply}
      >
        <Text variant="metadataStrong" color="textSecondary">
          Reply
        </Text>
      </Touchable>
    </View>
  );
}
