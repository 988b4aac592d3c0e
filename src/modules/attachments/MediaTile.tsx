import CirclePlay from "lucide-react-native/icons/circle-play";
import { View, type StyleProp, type ViewStyle } from "react-native";

import type { Attachment } from "@/api/generated";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/styles/theme";

import { AttachmentImage } from "./AttachmentImage";
import { useStyles } from "./MediaTile.styles";

type MediaTileProps = {
  attachment: Attachment;
  onPress: () => void;
  onLongPress?: () => void;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
};

export function MediaTile({ attachment, onPress, onLongPress, style }: MediaTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const isVideo = attachment.kind === "video";

  return (
    <Touchable
      aria-label={`${isVideo ? "Play" : "View"} ${attachment.fileName}`}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.tile, style]}
    >
      {isVideo ? (
        <View style={styles.video}>
          <CirclePlay size={36} strokeWidth={1.5} color={colors.onMedia} />
        </View>
      ) : (
        <AttachmentImage attachment={attachment} />
      )}
    </Touchable>
  );
}
