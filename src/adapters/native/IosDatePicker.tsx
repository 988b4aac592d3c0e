import DateTimePicker from "@react-native-community/datetimepicker";
import { useContext, useState } from "react";
import { View } from "react-native";

import type { DatePickerProps } from "@/adapters/types";
import { Button } from "@/components/Button";
import { ColorSchemeContext, useColors } from "@/styles/theme";
import { parseCalendarDate, toCalendarDate } from "@/utils/dates";

import { styles } from "./IosDatePicker.styles";

/**
 * An inline calendar with a confirm button. UIDatePicker emits a change for each turn of its
 * month wheel and none for a tap on the selected day, so a change alone is not a selection.
 */
export function IosDatePicker({ value, onSelect }: DatePickerProps) {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [draftDate, setDraftDate] = useState(() => parseCalendarDate(value));

  return (
    <View style={styles.container}>
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="inline"
        // Starts the week on Monday, as the timesheet does.
        locale="en-GB"
        value={draftDate}
        onValueChange={(_event, date) => setDraftDate(date)}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onSelect(toCalendarDate(draftDate))} />
    </View>
  );
}
