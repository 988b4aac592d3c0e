import { View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useToday } from "@/hooks/useToday";
import { formatCalendarDate } from "@/utils/dates";

import { COMPACT_TEXT } from "./compactText";
import { useStyles } from "./DayBar.styles";
import { describeDuration, formatDuration } from "./duration";
import type { DaySummary } from "./week";

type DayBarProps = { day: DaySummary; height: number; isSelected: boolean; onPress: () => void };

export function DayBar({ day, height, isSelected, onPress }: DayBarProps) {
  const styles = useStyles();
  const isToday = day.date === useToday();
  const isEmpty = day.minutes === 0;
  const total = isEmpty ? "no time logged" : describeDuration(day.minutes);

  return (
    <Touchable
      role="radio"
      aria-label={`${formatCalendarDate(day.date, "EEEE, MMM d")}, ${total}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text {...COMPACT_TEXT} variant="pill" color={isEmpty ? "textSecondary" : "text"} isTabular>
        {isEmpty ? "–" : formatDuration(day.minutes)}
      </Text>
      <View style={[styles.bar, isEmpty && styles.emptyBar, { height }]}>
        {day.projects.map(({ id, color, minutes }) => (
          <View key={id} style={{ flex: minutes, backgroundColor: color }} />
        ))}
      </View>
      <Text
        {...COMPACT_TEXT}
        variant={isToday ? "metadataStrong" : "metadata"}
        color={isToday || isSelected ? "primary" : "textSecondary"}
      >
        {formatCalendarDate(day.date, "EEE")}
      </Text>
    </Touchable>
  );
}
