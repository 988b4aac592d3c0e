import type { CustomRendererProps, TBlock } from "@native-html/render";
import ImageOff from "lucide-react-native/icons/image-off";
import { useContext } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { FileCard } from "@/modules/attachments/FileCard";
import { MediaTile } from "@/modules/attachments/MediaTile";
import { useColors } from "@/styles/theme";

import { useStyles } from "./ImageRenderer.styles";
import { RichTextContext } from "./richTextContext";

/** A taller or wider image is cropped to these proportions. The viewer shows all of it. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 6;
const MIN_IMAGE_WIDTH = 88;

/** Shows attachments only, so that rich text never loads an image from another host. */
export function ImageRenderer({ tnode, style }: CustomRendererProps<TBlock>) {
  const styles = useStyles();
  const colors = useColors();
  const { findAttachment, openAttachment } = useContext(RichTextContext);
  const attachment = findAttachment(tnode.attributes.src);

  if (!attachment) {
    return (
      <View style={[style, styles.missing]}>
        <ImageOff size={18} color={colors.textSecondary} />
        <Text variant="metadata" color="textSecondary">
          Image removed
        </Text>
      </View>
    );
  }

  const { width, height } = attachment;
  const onPress = () => openAttachment(attachment);
  return (
    <View style={style}>
      {width && height ? (
        <MediaTile
          attachment={attachment}
          onPress={onPress}
          style={{
            width: "100%",
            maxWidth: Math.max(width, MIN_IMAGE_WIDTH),
            aspectRatio: Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
          }}
        />
      ) : (
        <FileCard attachment={attachment} onPress={onPress} />
      )}
    </View>
  );
}
