import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/context";
import type { Attachment } from "@/api/generated";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { useColors } from "@/styles/theme";

import { useStyles } from "./AttachmentImage.styles";
import { getImageSource } from "./attachmentUrls";
import { useFreshAttachment } from "./useFreshAttachment";

type AttachmentImageProps = { attachment: Attachment };

/** The attachment's thumbnail. It fills its parent, which must also provide the label. */
export function AttachmentImage({ attachment }: AttachmentImageProps) {
  const styles = useStyles();
  const colors = useColors();
  const { apiUrl } = useAdapters();
  const isOffline = useAppSelector(selectIsOffline);
  const { freshAttachment, isRefreshing, reportLoadError } = useFreshAttachment(attachment);
  const [failure, setFailure] = useState<{ uri: string; isOffline: boolean }>();
  const source = getImageSource(apiUrl, freshAttachment, "thumbnail");
  // A new URL or a change of connection is worth another attempt.
  const hasFailed = failure?.uri === source.uri && failure.isOffline === isOffline;

  function handleError() {
    setFailure({ uri: source.uri, isOffline });
    if (!isOffline) reportLoadError();
  }

  return (
    <View aria-hidden style={styles.frame}>
      {hasFailed ? (
        !isRefreshing && <ImageOff size={20} color={colors.textSecondary} />
      ) : (
        <Image
          testID="attachment-image"
          source={source}
          recyclingKey={attachment.id}
          cachePolicy="memory-disk"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
