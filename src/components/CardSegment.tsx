import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useStyles } from "./CardSegment.styles";

type CardSegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** One row of a card in a virtualised list. It includes the card's side margins. */
export function CardSegment({ isFirst, isLast, children, style }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}
