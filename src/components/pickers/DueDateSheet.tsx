import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useState } from "react";

import { DateSheet } from "@/components/DateSheet";
import { Sheet } from "@/components/Sheet";
import { SheetRow } from "@/components/SheetRow";
import { useHaptics } from "@/hooks/useHaptics";
import { useToday } from "@/hooks/useToday";
import { useColors } from "@/styles/theme";
import { addCalendarDays, formatWeekdayDate, getWeekStart } from "@/utils/dates";

import type { PickerProps } from "./types";

export function DueDateSheet({ value, subtitle, onSelect, onClose }: PickerProps<string | null>) {
  const colors = useColors();
  const playHaptic = useHaptics();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const presets = [
    { label: "Today", Icon: Sun, date: today },
    { label: "Tomorrow", Icon: Sunrise, date: addCalendarDays(today, 1) },
    { label: "Next week", Icon: CalendarArrowUp, date: addCalendarDays(getWeekStart(today), 7) },
  ];
  const selectedPreset = presets.find((preset) => preset.date === value);
  const customDate = selectedPreset ? null : value;

  function selectDate(date: string | null) {
    playHaptic("selection");
    onSelect(date);
    onClose();
  }

  const checkmark = <Check size={20} color={colors.primary} />;

  if (isCalendarOpen) {
    return (
      <DateSheet title="Due date" value={value ?? null} onSelect={onSelect} onClose={onClose} />
    );
  }
  return (
    <Sheet title="Due date" subtitle={subtitle} onClose={onClose}>
      {presets.map((preset) => (
        <SheetRow
          key={preset.label}
          role="radio"
          aria-checked={preset === selectedPreset}
          label={preset.label}
          isEmphasized={preset === selectedPreset}
          leading={<preset.Icon size={20} color={colors.textSecondary} />}
          value={formatWeekdayDate(preset.date, today)}
          trailing={preset === selectedPreset && checkmark}
          onPress={() => selectDate(preset.date)}
        />
      ))}
      <SheetRow
        label="Pick a date"
        isEmphasized={Boolean(customDate)}
        leading={<CalendarDays size={20} color={colors.textSecondary} />}
        value={customDate ? formatWeekdayDate(customDate, today) : undefined}
        trailing={customDate ? checkmark : null}
        onPress={() => setIsCalendarOpen(true)}
      />
      {value ? (
        <SheetRow
          label="Clear"
          color="danger"
          leading={<CalendarX size={20} color={colors.danger} />}
          onPress={() => selectDate(null)}
        />
      ) : null}
    </Sheet>
  );
}
