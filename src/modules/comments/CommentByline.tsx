import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useEffect, useState } from "react";
import { View } from "react-native";

import type { Comment } from "@/api/generated";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { OutboxEntry } from "@/store/comments/commentOutbox.slice";
import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { formatRelativeTime } from "@/utils/dates";

import { ACTIONS_ICON_SIZE, useStyles } from "./CommentByline.styles";

const CLOCK_INTERVAL_MS = 30_000;

type CommentBylineProps = {
  comment: Comment;
  authorName: string;
  outboxEntry: OutboxEntry | undefined;
  onActionsPress: () => void;
};

function describeState(comment: Comment, outboxEntry: OutboxEntry | undefined, now: Date) {
  if (outboxEntry && !outboxEntry.error) return outboxEntry.needsCreate ? "Sending…" : "Saving…";
  const age = formatRelativeTime(comment.createdAt, now);
  return comment.editedAt ? `${age} · edited` : age;
}

export function CommentByline({
  comment,
  authorName,
  outboxEntry,
  onActionsPress,
}: CommentBylineProps) {
  const styles = useStyles();
  const colors = useColors();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.byline}>
      <View accessible style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {authorName}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {describeState(comment, outboxEntry, now)}
        </Text>
      </View>
      <Touchable
        aria-label={`Actions for ${authorName}’s comment`}
        hitSlop={getHitSlop(ACTIONS_ICON_SIZE)}
        onPress={onActionsPress}
      >
        <Ellipsis size={ACTIONS_ICON_SIZE} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}
