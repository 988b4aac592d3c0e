import { View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useHaptics } from "@/hooks/useHaptics";

import { DayBar } from "./DayBar";
import { describeDuration, formatDuration } from "./duration";
import { ProjectSwatch } from "./ProjectSwatch";
import type { WeekSummary } from "./week";
import { useStyles } from "./WeekChart.styles";

const MAX_BAR_HEIGHT = 100;

/** A working day. It keeps a week's only half hour from filling the chart. */
const MIN_SCALE_MINUTES = 8 * 60;

type WeekChartProps = {
  week: WeekSummary;
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

/** A bar for each day, stacked by project, above the projects' totals. */
export function WeekChart({ week, selectedDate, onSelectDate }: WeekChartProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...week.days.map(({ minutes }) => minutes));

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Day for a new entry" style={styles.bars}>
        {week.days.map((day) => (
          <DayBar
            key={day.date}
            day={day}
            height={(day.minutes / scaleMinutes) * MAX_BAR_HEIGHT}
            isSelected={day.date === selectedDate}
            onPress={() => {
              playHaptic("selection");
              onSelectDate(day.date);
            }}
          />
        ))}
      </View>
      {week.projects.length > 0 && (
        <View style={styles.legend}>
          {week.projects.map(({ id, name, color, minutes }) => (
            <View
              key={id}
              accessible
              aria-label={`${name} total, ${describeDuration(minutes)}`}
              style={styles.project}
            >
              <ProjectSwatch color={color} />
              <Text numberOfLines={2} style={styles.projectName}>
                {name}
              </Text>
              <Text variant="bodyStrong" isTabular>
                {formatDuration(minutes)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
