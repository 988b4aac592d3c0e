import { View } from "react-native";

import type { Reaction } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useCurrentUser } from "@/hooks/useCurrentUser";

import { useStyles } from "./ReactionsSheet.styles";
import { useAuthor } from "./useAuthor";

type ReactionsSheetProps = { reactions: Reaction[]; onClose: () => void };

/** Lists each person who reacted, with their emojis. */
export function ReactionsSheet({ reactions, onClose }: ReactionsSheetProps) {
  const userIds = [...new Set(reactions.flatMap((reaction) => reaction.userIds))];
  return (
    <Sheet title="Reactions" onClose={onClose}>
      {userIds.map((userId) => (
        <UserReactionsRow key={userId} userId={userId} reactions={reactions} />
      ))}
      {userIds.length === 0 && <Text color="textSecondary">No reactions yet.</Text>}
    </Sheet>
  );
}

function UserReactionsRow({ userId, reactions }: { userId: string; reactions: Reaction[] }) {
  const styles = useStyles();
  const user = useAuthor(userId);
  const name = userId === useCurrentUser().id ? `${user.displayName} (you)` : user.displayName;
  const emojis = reactions
    .filter(({ userIds }) => userIds.includes(userId))
    .map(({ emoji }) => emoji)
    .join(" ");

  return (
    <View accessible aria-label={`${name}: ${emojis}`} style={styles.row}>
      <Avatar user={user} />
      <Text variant="option" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text style={styles.emojis}>{emojis}</Text>
    </View>
  );
}
