import { View, type LayoutRectangle } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";
import { formatCount } from "@/utils/plural";

import { useStyles } from "./ColumnTab.styles";

type ColumnTabProps = {
  name: string;
  /** Undefined until loaded. */
  issueCount: number | undefined;
  isSelected: boolean;
  onLayout: (layout: LayoutRectangle) => void;
  onPress: () => void;
};

export function ColumnTab({ name, issueCount, isSelected, onLayout, onPress }: ColumnTabProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={issueCount === undefined ? name : `${name}, ${formatCount(issueCount, "issue")}`}
      aria-selected={isSelected}
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text
          variant="chipStrong"
          color={isSelected ? "onHeaderActive" : "onHeader"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant="chip"
          color={isSelected ? "onHeaderActive" : "onHeaderMuted"}
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.count}
        >
          {issueCount?.toLocaleString("en-GB") ?? "–"}
        </Text>
      </View>
    </Touchable>
  );
}
