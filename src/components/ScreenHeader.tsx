import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { FocusedStatusBar } from "./FocusedStatusBar";
import { useStyles } from "./ScreenHeader.styles";
import { Text } from "./Text";

type ScreenHeaderProps = {
  title: ReactNode;
  /** A string is shown as muted metadata. */
  trailing?: ReactNode;
  /** Rows below the title. They have 16 points of padding on each side. */
  children?: ReactNode;
};

export function ScreenHeader({ title, trailing, children }: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTextTitle = typeof title === "string";

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, 8) + 7 }]}>
      <FocusedStatusBar background="header" />
      <View style={[styles.titleRow, isTextTitle && styles.textTitleRow]}>
        {isTextTitle ? (
          <Text
            role="heading"
            variant="screenTitle"
            color="onHeader"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          <View style={styles.customTitle}>{title}</View>
        )}
        {typeof trailing === "string" ? (
          <Text variant="metadata" color="onHeaderMuted" isTabular>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {children}
    </View>
  );
}
