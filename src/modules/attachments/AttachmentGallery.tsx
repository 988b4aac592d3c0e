import { View } from "react-native";

import type { Attachment } from "@/api/generated";

import { useStyles } from "./AttachmentGallery.styles";
import { FileCard } from "./FileCard";
import { MediaTile } from "./MediaTile";
import { useAttachmentViewer } from "./useAttachmentViewer";

type AttachmentGalleryProps = {
  attachments: Attachment[];
  /** "large" shows two tiles a row. "compact" shows small tiles beside the file cards. */
  size?: "large" | "compact";
  /** Offered for the attachments that the user uploaded. */
  onRemove?: (attachment: Attachment) => void;
};

/** Images and videos as tiles, then other files as cards. */
export function AttachmentGallery({
  attachments,
  size = "large",
  onRemove,
}: AttachmentGalleryProps) {
  const styles = useStyles();
  const { openAttachment, getRemoveHandler, viewer } = useAttachmentViewer(attachments, onRemove);
  if (attachments.length === 0) return null;

  const media = attachments.filter(({ kind }) => kind !== "file");
  const files = attachments.filter(({ kind }) => kind === "file");

  return (
    <View>
      <View style={styles.gallery}>
        {media.map((attachment) => (
          <View key={attachment.id} style={[styles.cell, size === "large" && styles.largeCell]}>
            <MediaTile
              attachment={attachment}
              onPress={() => openAttachment(attachment)}
              onLongPress={getRemoveHandler(attachment)}
              style={styles[`${size}Tile`]}
            />
          </View>
        ))}
        {files.map((attachment) => (
          <View key={attachment.id} style={[styles.cell, styles.fileCell]}>
            <FileCard
              attachment={attachment}
              onPress={() => openAttachment(attachment)}
              onRemove={getRemoveHandler(attachment)}
            />
          </View>
        ))}
      </View>
      {viewer}
    </View>
  );
}
