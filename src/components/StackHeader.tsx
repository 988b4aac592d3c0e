import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { useStyles } from "./StackHeader.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type StackHeaderProps = {
  title?: ReactNode;
  onBack?: () => void;
  /** Shows "Cancel" in place of the back button, and centres the title. */
  onCancel?: () => void;
  trailing?: ReactNode;
};

/** It is transparent, so it takes the background of its screen. */
export function StackHeader({ title, onBack, onCancel, trailing }: StackHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <FocusedStatusBar background="surface" />
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      {onCancel && (
        <View style={styles.side}>
          <Touchable onPress={() => onCancel()} style={styles.cancelButton}>
            <Text
              variant="option"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              Cancel
            </Text>
          </Touchable>
        </View>
      )}
      <View style={onCancel ? styles.centeredTitle : styles.title}>
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant="headerTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.trailing, onCancel && [styles.side, styles.formTrailing]]}>
        {trailing}
      </View>
    </View>
  );
}
