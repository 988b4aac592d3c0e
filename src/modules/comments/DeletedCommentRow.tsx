import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";

import { useStyles } from "./DeletedCommentRow.styles";

/** Stands in for a deleted comment, so that its replies keep their parent. */
export function DeletedCommentRow() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Trash size={16} color={colors.textSecondary} />
      </View>
      <Text color="textSecondary">Comment deleted</Text>
    </View>
  );
}
