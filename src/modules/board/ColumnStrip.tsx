import { useEffect, useRef, useState } from "react";
import { ScrollView, View, type LayoutRectangle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Column, IssueCounts } from "@/api/generated";
import { useHaptics } from "@/hooks/useHaptics";

import { useStyles } from "./ColumnStrip.styles";
import { ColumnTab } from "./ColumnTab";

type ColumnStripProps = {
  columns: Column[];
  currentColumn: Column;
  /** Undefined until loaded. A column without issues may be missing. */
  counts: IssueCounts["items"] | undefined;
  onSelect: (columnId: string) => void;
};

/** A tab for each column. It scrolls to keep the current one centred. */
export function ColumnStrip({ columns, currentColumn, counts, onSelect }: ColumnStripProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({});
  const currentLayout = tabLayouts[currentColumn.id];

  useEffect(() => {
    if (!currentLayout) return;
    const x = Math.max(0, currentLayout.x + (currentLayout.width - viewportWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentLayout, isMotionReduced, viewportWidth]);

  function getIssueCount({ id }: Column) {
    return counts && (counts.find(({ columnId }) => columnId === id)?.count ?? 0);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="column-strip"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View role="tablist" aria-label="Columns" style={styles.tabs}>
        {columns.map((column) => (
          <ColumnTab
            key={column.id}
            name={column.name}
            issueCount={getIssueCount(column)}
            isSelected={column.id === currentColumn.id}
            onLayout={(layout) => setTabLayouts((layouts) => ({ ...layouts, [column.id]: layout }))}
            onPress={() => {
              playHaptic("selection");
              onSelect(column.id);
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
}
