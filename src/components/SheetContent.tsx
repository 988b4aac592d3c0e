import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionLink } from "./ActionLink";
import { useStyles } from "./SheetContent.styles";
import type { SheetListProps, SheetProps } from "./sheetRegistry";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";
import { useSheetKeyboardHeight } from "./useSheetKeyboardHeight";

type SheetContentProps = SheetProps & {
  isTopmost: boolean;
  /** The height of the sheet. It is explicit, so that the content is not laid out at each frame. */
  height: number;
  /** Reports the height at which nothing has to scroll. */
  onHeightChange: (height: number) => void;
};

export function SheetContent({
  title,
  subtitle,
  action,
  header,
  footer,
  children,
  renderList,
  isTopmost,
  height,
  onHeightChange,
}: SheetContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useSheetKeyboardHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  // The sheet grows by the keyboard's height, which lifts the content and the footer above it.
  const bottomSpacing =
    isTopmost && keyboardHeight > 0 ? keyboardHeight + 12 : Math.max(insets.bottom, 16);
  const contentHeight = headerHeight + bodyHeight + footerHeight + bottomSpacing;
  useEffect(() => onHeightChange(contentHeight), [contentHeight, onHeightChange]);

  const scrollProps: SheetListProps = {
    style: styles.body,
    contentContainerStyle: styles.bodyContent,
    keyboardShouldPersistTaps: "handled",
    // A list only grows, so that the search field stays in position while the results narrow.
    onContentSizeChange: (_width, scrollHeight) =>
      setBodyHeight((current) => (renderList ? Math.max(current, scrollHeight) : scrollHeight)),
  };

  return (
    <View style={{ height, paddingBottom: bottomSpacing }}>
      <View
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <Text role="heading" variant="sheetTitle" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {action && <ActionLink {...action} />}
        </View>
        {subtitle ? (
          <Text variant="metadata" color="textSecondary" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {header ? <View style={styles.headerAccessory}>{header}</View> : null}
      </View>
      {renderList ? (
        renderList(scrollProps)
      ) : (
        <SheetScrollView {...scrollProps}>{children}</SheetScrollView>
      )}
      <View
        style={
          footer ? [styles.footer, contentHeight > height && styles.footerBelowScroll] : undefined
        }
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}
