import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

export function getAndroidDateDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

/** Picks and confirms a date in the open native date picker of either platform. */
export function pickDate(date: Date) {
  const event = {
    nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() },
  };
  if (Platform.OS === "android") {
    act(() => getAndroidDateDialog().onValueChange(event, date));
  } else {
    fireEvent(screen.getByTestId("date-picker"), "valueChange", event, date);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
}

export function swipeToPage(position: number) {
  fireEvent(screen.getByTestId("pager"), "pageSelected", { nativeEvent: { position } });
}
