import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import X from "lucide-react-native/icons/x";
import { useMemo } from "react";
import { View } from "react-native";

import type { Comment } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";

import { parseCommentBody } from "./commentHtml";
import { useStyles } from "./ComposerTargetBar.styles";
import { useAuthor } from "./useAuthor";

type ComposerTargetBarProps = { mode: "reply" | "edit"; comment: Comment; onCancel: () => void };

/** Says which comment the composer replies to or edits. */
export function ComposerTargetBar({ mode, comment, onCancel }: ComposerTargetBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const author = useAuthor(comment.authorId);
  const excerpt = useMemo(
    () => parseCommentBody(comment.bodyHtml).text.replace(/\s+/g, " "),
    [comment.bodyHtml],
  );
  const Icon = mode === "reply" ? Reply : Pencil;

  return (
    <View style={styles.bar}>
      <View style={styles.icon}>
        <Icon size={18} color={colors.primary} />
      </View>
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="metadataStrong" color="primary" numberOfLines={1}>
          {mode === "reply" ? `Replying to ${author.displayName}` : "Editing your comment"}
        </Text>
        {excerpt !== "" && (
          <Text variant="metadata" color="textSecondary" numberOfLines={1}>
            {excerpt}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={`Cancel ${mode}`} color="textSecondary" onPress={onCancel} />
    </View>
  );
}
