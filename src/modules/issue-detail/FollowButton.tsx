import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useWindowDimensions } from "react-native";

import type { Issue } from "@/api/generated";
import { SMALL_BUTTON_HEIGHT } from "@/components/Button.styles";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHaptics } from "@/hooks/useHaptics";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { setWatching } from "@/store/issues/issueDetail.thunks";
import { getHitSlop } from "@/styles/metrics";
import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { useStyles } from "./FollowButton.styles";
import { useOptimisticDetail } from "./useOptimisticDetail";

/** On a narrower screen the label would truncate the issue's key. */
const MIN_LABELLED_SCREEN_WIDTH = 360;

type FollowButtonProps = { issue: Issue };

export function FollowButton({ issue }: FollowButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const playHaptic = useHaptics();
  const isOffline = useAppSelector(selectIsOffline);
  const [isWatching, applyChange] = useOptimisticDetail(issue.key, issue.isWatching);
  const hasLabel = useWindowDimensions().width >= MIN_LABELLED_SCREEN_WIDTH;
  const Icon = isWatching ? BellRing : Bell;
  const color = isWatching ? "primary" : "text";

  function toggleWatching() {
    playHaptic("selection");
    applyChange(() => !isWatching, setWatching(issue.id, !isWatching));
  }

  return (
    <Touchable
      role="switch"
      aria-label="Follow"
      aria-checked={isWatching}
      isDisabled={isOffline}
      hitSlop={getHitSlop(SMALL_BUTTON_HEIGHT)}
      onPress={toggleWatching}
      style={[styles.button, isWatching && styles.watching, isOffline && styles.disabled]}
    >
      <Icon size={16} color={colors[color]} />
      {hasLabel && (
        <Text variant="chipStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {isWatching ? "Following" : "Follow"}
        </Text>
      )}
    </Touchable>
  );
}
