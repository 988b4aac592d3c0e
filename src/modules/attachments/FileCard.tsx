import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import type { Attachment } from "@/api/generated";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";

import { useStyles } from "./FileCard.styles";
import { FileIcon } from "./FileIcon";
import { formatFileSize } from "./files";

type FileCardProps = { attachment: Attachment; onPress: () => void; onRemove?: () => void };

export function FileCard({ attachment, onPress, onRemove }: FileCardProps) {
  const styles = useStyles();
  const { fileName, mimeType, sizeBytes } = attachment;
  const fileSize = formatFileSize(sizeBytes);

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`Open ${fileName}, ${fileSize}`}
        onPress={() => onPress()}
        style={styles.file}
      >
        <FileIcon mimeType={mimeType} />
        <View style={styles.details}>
          <Text variant="metadataMedium" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {fileSize}
          </Text>
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          icon={Trash}
          label={`Remove ${fileName}`}
          color="textSecondary"
          onPress={onRemove}
        />
      )}
    </View>
  );
}
