import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { AndroidDatePicker } from "@/adapters/native/AndroidDatePicker";
import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { IosDatePicker } from "@/adapters/native/IosDatePicker";

import { getAndroidDateDialog, pickDate } from "../../support/nativeControls";

const { DatePicker } = createNativeAdapters("https://tessera.test");
const props = { value: "2027-02-15", onSelect: jest.fn(), onCancel: jest.fn() };

function getDisplayedDate() {
  return Platform.OS === "android"
    ? getAndroidDateDialog().value
    : screen.getByTestId("date-picker").props.value;
}

describe("DatePicker", () => {
  it.each([
    ["America/Los_Angeles", "2027-03-01T00:30-08:00"],
    ["America/Los_Angeles", "2027-03-01T23:30-08:00"],
    ["Pacific/Auckland", "2027-03-01T00:30+13:00"],
    ["Pacific/Auckland", "2027-03-01T23:30+13:00"],
  ])("selects 2027-03-01 in %s when the picker returns %s", (timeZone, timestamp) => {
    setTimeZone(timeZone);
    render(<DatePicker {...props} />);

    pickDate(new Date(timestamp));

    expect(props.onSelect.mock.calls).toEqual([["2027-03-01"]]);
  });

  it.each(["America/Los_Angeles", "Pacific/Auckland"])(
    "opens on the day of value in %s",
    (timeZone) => {
      setTimeZone(timeZone);

      render(<DatePicker {...props} />);

      expect(getDisplayedDate().toLocaleDateString("en-GB", { timeZone })).toBe("15/02/2027");
    },
  );
});

describe("IosDatePicker", () => {
  it("selects nothing while the month wheel changes the date", () => {
    render(<IosDatePicker {...props} />);

    fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, new Date(2027, 2, 15));

    expect(props.onSelect).not.toHaveBeenCalled();
  });

  it("selects the initial date when Done is pressed without a change", () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(props.onSelect).toHaveBeenCalledWith("2027-02-15");
  });
});

describe("AndroidDatePicker", () => {
  it("does not reopen the dialog when its callbacks change", () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onSelect={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("calls the latest onSelect", () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);

    getAndroidDateDialog().onValueChange({}, new Date(2027, 2, 1));

    expect(onSelect).toHaveBeenCalledWith("2027-03-01");
  });

  it("calls onCancel when the user dismisses the dialog", () => {
    render(<AndroidDatePicker {...props} />);

    getAndroidDateDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it("closes the dialog on unmount without calling onCancel", () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();
    getAndroidDateDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});
