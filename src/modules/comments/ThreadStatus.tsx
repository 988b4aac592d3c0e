import CloudOff from "lucide-react-native/icons/cloud-off";
import MessageCircle from "lucide-react-native/icons/message-circle";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { describeError, type RequestError } from "@/api/errors";
import { Banner } from "@/components/Banner";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { useColors } from "@/styles/theme";

import { AVATAR_SIZE } from "./CommentRow.styles";
import { useStyles } from "./ThreadStatus.styles";

const SKELETON_LINE_WIDTHS = ["72%", "48%"] as const;

type ThreadStatusProps = {
  isLoaded: boolean;
  isEmpty: boolean;
  isFetching: boolean;
  error: RequestError | undefined;
  refetch: () => void;
};

/** The list's footer: loading, offline, failed or empty. The issue above it stays readable. */
export function ThreadStatus({ isLoaded, isEmpty, isFetching, error, refetch }: ThreadStatusProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useAppSelector(selectIsOffline);

  if (!isLoaded && isOffline) {
    return (
      <Banner
        variant="card"
        icon={CloudOff}
        title="Comments aren’t available offline"
        message="They’ll load once you’re back online."
        style={styles.banner}
      />
    );
  }

  if (error && !isFetching && !isOffline) {
    return (
      <Banner
        variant="card"
        tone="danger"
        icon={TriangleAlert}
        title={isLoaded ? "Couldn’t refresh comments" : "Couldn’t load comments"}
        message={describeError(error)}
        action={{ label: "Retry", onPress: refetch }}
        style={styles.banner}
      />
    );
  }

  if (!isLoaded) {
    return (
      <View accessible role="progressbar" aria-label="Loading comments">
        {SKELETON_LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
            <View style={styles.skeletonLines}>
              <Skeleton width={112} />
              <Skeleton />
              <Skeleton width={width} />
            </View>
          </View>
        ))}
      </View>
    );
  }

  if (!isEmpty) return null;
  return (
    <View style={styles.row}>
      <View style={styles.emptyIcon}>
        <MessageCircle size={17} color={colors.primary} />
      </View>
      <View style={styles.emptyText}>
        <Text variant="bodyMedium">No comments yet</Text>
        <Text variant="metadata" color="textSecondary">
          Type @ to bring in a teammate.
        </Text>
      </View>
    </View>
  );
}
