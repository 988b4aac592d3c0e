import { Image } from "expo-image";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { describeError, type ApiErrorCode } from "@/api/errors";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";

import { AttachmentImage } from "./AttachmentImage";
import { FileIcon } from "./FileIcon";
import { formatFileSize } from "./files";
import { useStyles } from "./UploadRow.styles";
import type { Upload } from "./useUploads";

/** The file itself is the cause of these, so a retry would fail in the same way. */
const PERMANENT_ERROR_CODES: ApiErrorCode[] = [
  "attachment_too_large",
  "attachment_type_not_allowed",
];

type UploadRowProps = {
  upload: Upload;
  onRetry: (uploadId: string) => void;
  onRemove: (uploadId: string) => void;
};

export function UploadRow({ upload, onRetry, onRemove }: UploadRowProps) {
  const styles = useStyles();
  const fileName = upload.status === "uploaded" ? upload.attachment.fileName : upload.file.name;
  const percentage = upload.status === "uploading" ? Math.round(upload.progress * 100) : 0;

  return (
    <View style={styles.row}>
      <View style={styles.preview}>
        <UploadPreview upload={upload} />
      </View>
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text
            variant="metadataMedium"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {fileName}
          </Text>
          {upload.status === "uploading" && (
            <Text aria-hidden variant="metadata" color="textSecondary" isTabular>
              {percentage}%
            </Text>
          )}
        </View>
        {upload.status === "uploading" && (
          <View
            accessible
            role="progressbar"
            aria-label={`Uploading ${fileName}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percentage}%` }]} />
          </View>
        )}
        {upload.status === "failed" && (
          <Text role="alert" aria-live="polite" variant="metadata" color="danger">
            {describeError(upload.error)}
          </Text>
        )}
        {upload.status === "uploaded" && (
          <Text variant="metadata" color="textSecondary">
            {formatFileSize(upload.attachment.sizeBytes)}
          </Text>
        )}
      </View>
      {upload.status === "failed" && !PERMANENT_ERROR_CODES.includes(upload.error.code) && (
        <IconButton
          icon={RotateCw}
          label={`Retry ${fileName}`}
          color="primary"
          onPress={() => onRetry(upload.id)}
        />
      )}
      <IconButton
        icon={X}
        label={`${upload.status === "uploading" ? "Cancel" : "Remove"} ${fileName}`}
        color="textSecondary"
        onPress={() => onRemove(upload.id)}
      />
    </View>
  );
}

function UploadPreview({ upload }: Pick<UploadRowProps, "upload">) {
  const styles = useStyles();
  if (upload.status === "uploaded" && upload.attachment.kind === "image") {
    return <AttachmentImage attachment={upload.attachment} />;
  }

  const { mimeType } = upload.status === "uploaded" ? upload.attachment : upload.file;
  return (
    <View aria-hidden style={styles.icon}>
      <FileIcon mimeType={mimeType} />
      {/* The icon shows through if the phone cannot decode the image. */}
      {upload.status !== "uploaded" && mimeType.startsWith("image/") && (
        <Image source={upload.file.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
