import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { ActivityIndicator, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/context";
import type { Attachment } from "@/api/generated";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";

import { toAbsoluteUrl } from "./attachmentUrls";
import { formatFileSize } from "./files";
import { useFreshAttachment } from "./useFreshAttachment";
import { useStyles } from "./VideoPlayer.styles";
import { ViewerHeader } from "./ViewerHeader";

type VideoPlayerProps = { video: Attachment; onClose: () => void; onRemove?: () => void };

/** Plays full screen while it is mounted. Unmounting releases the player, which stops it. */
export function VideoPlayer({ video, onClose, onRemove }: VideoPlayerProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { apiUrl } = useAdapters();
  const { freshAttachment, isRefreshing, reportLoadError } = useFreshAttachment(video);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View testID="video-player" style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <ViewerHeader
          title={video.fileName}
          subtitle={formatFileSize(video.sizeBytes)}
          onClose={onClose}
          onRemove={onRemove}
        />
        {isRefreshing ? (
          <ActivityIndicator aria-label="Loading" color={colors.onMedia} style={styles.video} />
        ) : (
          <Playback url={toAbsoluteUrl(apiUrl, freshAttachment.url)} onRetry={reportLoadError} />
        )}
      </View>
    </Modal>
  );
}

function Playback({ url, onRetry }: { url: string; onRetry: () => void }) {
  const styles = useStyles();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  if (status === "error") {
    return (
      <View style={styles.error}>
        <Text role="alert" variant="headerTitle" color="onMedia" style={styles.errorText}>
          Couldn’t play this video
        </Text>
        <Text color="onMedia" style={styles.errorText}>
          Check your connection and try again.
        </Text>
        <Button label="Try again" size="small" onPress={onRetry} style={styles.retryButton} />
      </View>
    );
  }
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}
