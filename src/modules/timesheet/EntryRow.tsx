import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { View } from "react-native";

import type { TimeEntry } from "@/api/generated";
import { SwipeActions, type SwipeAction } from "@/components/SwipeActions";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

import { describeDuration, formatDuration } from "./duration";
import { useStyles } from "./EntryRow.styles";
import { ProjectSwatch } from "./ProjectSwatch";

type EntryRowProps = { entry: TimeEntry; color: string; onEdit: () => void; onDelete: () => void };

export function EntryRow({ entry, color, onEdit, onDelete }: EntryRowProps) {
  const styles = useStyles();
  const { projectName, minutes, note } = entry;
  const actions: SwipeAction[] = [
    { label: "Edit", icon: Pencil, tone: "primary", onPress: onEdit },
    { label: "Delete", icon: Trash2, tone: "danger", onPress: onDelete },
  ];

  return (
    <SwipeActions actions={actions} recycleKey={entry.id}>
      <Touchable
        feedback="highlight"
        aria-label={[projectName, describeDuration(minutes), note].filter(Boolean).join(", ")}
        accessibilityHint="Edits the entry"
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={onDelete}
        onPress={onEdit}
        style={styles.row}
      >
        <ProjectSwatch color={color} />
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {projectName}
          </Text>
          {note ? (
            <Text variant="metadata" color="textSecondary" numberOfLines={3}>
              {note}
            </Text>
          ) : null}
        </View>
        <Text variant="bodyStrong" isTabular>
          {formatDuration(minutes)}
        </Text>
      </Touchable>
    </SwipeActions>
  );
}
