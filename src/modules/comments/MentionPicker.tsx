import { ScrollView, View } from "react-native";

import type { UserSummary } from "@/api/generated";
import { Avatar } from "@/components/Avatar";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

import { useStyles } from "./MentionPicker.styles";

/** A larger project is narrowed by typing. */
const MAX_ROW_COUNT = 30;

type MentionPickerProps = { members: UserSummary[]; onSelect: (member: UserSummary) => void };

/** Floats over the lower edge of its parent, and shrinks to the height that the parent has. */
export function MentionPicker({ members, onSelect }: MentionPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View testID="mention-picker" style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="always" bounces={false} style={styles.list}>
          {members.slice(0, MAX_ROW_COUNT).map((member, index) => (
            <Touchable
              key={member.id}
              aria-label={`Mention ${member.displayName}, ${member.username}`}
              feedback="highlight"
              onPress={() => onSelect(member)}
              style={[styles.row, index > 0 && styles.separated]}
            >
              <Avatar user={member} size={28} />
              <Text variant="optionMedium" numberOfLines={1} style={styles.name}>
                {member.displayName}
              </Text>
              <Text
                variant="metadata"
                color="textSecondary"
                numberOfLines={1}
                style={styles.username}
              >
                {member.username}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}
