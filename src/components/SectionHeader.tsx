import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/styles/metrics";
import { useColors } from "@/styles/theme";

import { ActionLink, type ActionLinkProps } from "./ActionLink";
import { CountBadge } from "./CountBadge";
import { useStyles } from "./SectionHeader.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SectionHeaderProps = {
  title: string;
  /** A number, or text such as "1 of 2". */
  count?: number | string;
  /** "caption" is the small grey heading of a form or a settings group. */
  variant?: "title" | "caption";
  /** Follows the title, and moves below it when both do not fit on one line. */
  badge?: ReactNode;
  trailing?: string;
  action?: ActionLinkProps;
  isCollapsed?: boolean;
  /** Makes the whole header a button, so it excludes action. */
  onToggle?: () => void;
  /** The header has 20 points of horizontal padding and no background, unless style sets them. */
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  count,
  variant = "title",
  badge,
  trailing,
  action,
  isCollapsed = false,
  onToggle,
  style,
}: SectionHeaderProps) {
  const styles = useStyles();
  const isCaption = variant === "caption";
  const headerStyle = [styles.header, isCaption && styles.caption, style];

  const content = (
    <>
      <View style={styles.heading}>
        <Text
          role={onToggle ? undefined : "heading"}
          variant={isCaption ? "metadataStrong" : "bodyStrong"}
          color={isCaption ? "textSecondary" : "text"}
          style={styles.title}
        >
          {title}
        </Text>
        {count !== undefined && <CountBadge label={String(count)} />}
        {badge}
      </View>
      {trailing ? (
        <Text variant="bodyMedium" color="textSecondary" isTabular>
          {trailing}
        </Text>
      ) : null}
    </>
  );

  if (!onToggle) {
    return (
      <View style={headerStyle}>
        {content}
        {action && <ActionLink {...action} />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={count === undefined ? title : `${title}, ${count}`}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle()}
      style={headerStyle}
    >
      {content}
      <DisclosureIcon isCollapsed={isCollapsed} />
    </Touchable>
  );
}

function DisclosureIcon({ isCollapsed }: { isCollapsed: boolean }) {
  const colors = useColors();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isCollapsed ? "-90deg" : "0deg", { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <ChevronDown size={18} color={colors.textSecondary} />
    </Animated.View>
  );
}
