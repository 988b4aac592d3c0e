import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DatePickerProps } from "@/adapters/types";
import { parseCalendarDate, toCalendarDate } from "@/utils/dates";

const MONDAY = 1;

/**
 * Shows the system's date dialog while mounted. The library's own component is not used because
 * it reopens the dialog, resetting the selection, whenever a callback's identity changes.
 */
export function AndroidDatePicker({ value, onSelect, onCancel }: DatePickerProps) {
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));
  const selectDate = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      mode: "date",
      value: getInitialDate(),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => selectDate(date),
      // dismiss() below also triggers onDismiss.
      onDismiss: () => isMounted && cancelSelection(),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss("date");
    };
  }, []);

  return null;
}
