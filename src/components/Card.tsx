import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useStyles } from "./Card.styles";

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Separates its children with hairlines. It has no margin and no padding. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
