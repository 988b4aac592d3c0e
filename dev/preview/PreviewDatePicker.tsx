import { addDays, addMonths, format, isSameMonth, startOfISOWeek, startOfMonth } from "date-fns";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";

import type { DatePickerProps } from "@/adapters/types";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useToday } from "@/hooks/useToday";
import { parseCalendarDate, toCalendarDate } from "@/utils/dates";

import { useStyles } from "./PreviewDatePicker.styles";

const DAYS_PER_WEEK = 7;
// Every month is given six rows, so that the sheet keeps its height.
const CELL_COUNT = 6 * DAYS_PER_WEEK;

export function PreviewDatePicker({ value, onSelect }: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const days = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(startOfISOWeek(month), index),
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {format(month, "MMMM yyyy")}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} style={styles.weekday}>
            <Text variant="metadataStrong" color="textSecondary">
              {format(day, "EEE")}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <DayCell
            key={day.getTime()}
            day={day}
            isInMonth={isSameMonth(day, month)}
            isSelected={toCalendarDate(day) === value}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

type DayCellProps = Pick<DatePickerProps, "onSelect"> & {
  day: Date;
  isInMonth: boolean;
  isSelected: boolean;
};

function DayCell({ day, isInMonth, isSelected, onSelect }: DayCellProps) {
  const styles = useStyles();
  const date = toCalendarDate(day);
  const isToday = useToday() === date;

  if (!isInMonth) return <View style={styles.cell} />;
  return (
    <Touchable
      style={styles.cell}
      aria-label={format(day, "MMMM d, yyyy")}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text
          variant={isToday || isSelected ? "bodyStrong" : "body"}
          color={isSelected ? "onPrimaryFill" : isToday ? "primary" : "text"}
          isTabular
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}
