import { View } from "react-native";

import type { Comment } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useCurrentUser } from "@/hooks/useCurrentUser";

import { useStyles } from "./EmojiGrid.styles";
import { hasReacted } from "./reactions";
import type { CommentActions } from "./useCommentActions";

type EmojiGridProps = { emojis: string[]; comment: Comment; actions: CommentActions };

/** Rows of six emojis in a sheet. A tap toggles that reaction and closes the sheet. */
export function EmojiGrid({ emojis, comment, actions }: EmojiGridProps) {
  const styles = useStyles();
  const userId = useCurrentUser().id;

  function selectEmoji(emoji: string) {
    actions.closeSheet();
    actions.toggleReaction(comment, emoji);
  }

  return (
    <View style={styles.grid}>
      {emojis.map((emoji) => {
        const isMine = hasReacted(comment, emoji, userId);
        return (
          <Touchable
            key={emoji}
            aria-label={isMine ? `Remove ${emoji}` : `React with ${emoji}`}
            onPress={() => selectEmoji(emoji)}
            style={styles.cell}
          >
            <View style={[styles.circle, isMine && styles.mine]}>
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
