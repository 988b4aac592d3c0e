import { View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/styles/theme";

import { useStyles } from "./OverlayBadge.styles";
import { Text } from "./Text";

const MAX_COUNT = 99;

type OverlayBadgeProps = {
  count: number | string;
  color: "primaryFill" | "alertFill";
  style: StyleProp<ViewStyle>;
};

/** A count on the corner of an icon. The control that owns the icon announces it. */
export function OverlayBadge({ count, color, style }: OverlayBadgeProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <Text variant="captionStrong" color="onPrimaryFill" isTabular allowFontScaling={false}>
        {Number(count) > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
