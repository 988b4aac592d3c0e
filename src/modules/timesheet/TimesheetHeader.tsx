import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Undo2 from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHaptics } from "@/hooks/useHaptics";
import { useToday } from "@/hooks/useToday";
import { useColors } from "@/styles/theme";
import { addCalendarDays, getWeekStart } from "@/utils/dates";

import { COMPACT_TEXT } from "./compactText";
import { describeDuration, formatDuration } from "./duration";
import { useStyles } from "./TimesheetHeader.styles";
import { DAYS_PER_WEEK, formatWeekRange } from "./week";

type TimesheetHeaderProps = {
  selectedDate: string;
  /** Undefined until the week is loaded. */
  totalMinutes: number | undefined;
  onSelectDate: (date: string) => void;
};

export function TimesheetHeader({
  selectedDate,
  totalMinutes,
  onSelectDate,
}: TimesheetHeaderProps) {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const playHaptic = useHaptics();
  const isInThisWeek = (date: string) => getWeekStart(date) === getWeekStart(today);
  const isThisWeek = isInThisWeek(selectedDate);
  const weekRange = formatWeekRange(selectedDate, today);

  function showWeekOf(date: string) {
    playHaptic("selection");
    onSelectDate(isInThisWeek(date) ? today : date);
  }

  const total = totalMinutes !== undefined && (
    <View accessible aria-label={`Total ${describeDuration(totalMinutes)}`} style={styles.total}>
      <Text {...COMPACT_TEXT} variant="metadata" color="onHeaderMuted">
        Total
      </Text>
      <Text {...COMPACT_TEXT} variant="sheetTitle" color="onHeader" isTabular>
        {formatDuration(totalMinutes)}
      </Text>
    </View>
  );

  return (
    <ScreenHeader title="Timesheet" trailing={total}>
      <View style={styles.selector}>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          variant="header"
          onPress={() => showWeekOf(addCalendarDays(selectedDate, -DAYS_PER_WEEK))}
        />
        {isThisWeek ? (
          <View style={styles.week}>
            <Text {...COMPACT_TEXT} variant="bodyStrong" color="onHeader">
              This week<Text {...COMPACT_TEXT} color="onHeaderMuted">{` · ${weekRange}`}</Text>
            </Text>
          </View>
        ) : (
          <Touchable
            aria-label={`${weekRange}. Back to this week`}
            onPress={() => showWeekOf(today)}
            style={styles.week}
          >
            <Text {...COMPACT_TEXT} variant="bodyStrong" color="onHeader">
              {weekRange}
            </Text>
            <View style={styles.backHint}>
              <Undo2 size={12} color={colors.onHeaderMuted} />
              <Text {...COMPACT_TEXT} variant="pillMedium" color="onHeaderMuted">
                Back to this week
              </Text>
            </View>
          </Touchable>
        )}
        <IconButton
          icon={ChevronRight}
          label="Next week"
          variant="header"
          onPress={() => showWeekOf(addCalendarDays(selectedDate, DAYS_PER_WEEK))}
        />
      </View>
    </ScreenHeader>
  );
}
