import { fireEvent, screen } from "@testing-library/react-native";

import { DueDateSheet } from "@/components/pickers/DueDateSheet";

import { pickDate } from "../../support/nativeControls";
import { renderComponent } from "../../support/renderComponent";

function renderDueDateSheet(value) {
  const onSelect = jest.fn();
  renderComponent(<DueDateSheet value={value} onSelect={onSelect} onClose={jest.fn()} />);
  return onSelect;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 13, 12) }));
afterEach(() => jest.useRealTimers());

it.each([
  ["Today", "2027-01-13"],
  ["Tomorrow", "2027-01-14"],
  ["Next week", "2027-01-18"],
  ["Clear", null],
])("maps %s to %s on a Wednesday", (label, expectedDate) => {
  const onSelect = renderDueDateSheet("2027-02-01");
  fireEvent.press(screen.getByText(label));
  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});

it("does not offer Clear without a due date", () => {
  renderDueDateSheet(null);
  expect(screen.queryByText("Clear")).toBeNull();
});

it.each([
  ["America/Los_Angeles", 23],
  ["Pacific/Auckland", 0],
])("selects 1 March from the calendar in %s at %d:30", (timeZone, hour) => {
  setTimeZone(timeZone);
  const onSelect = renderDueDateSheet(null);

  fireEvent.press(screen.getByRole("button", { name: "Pick a date" }));
  pickDate(new Date(2027, 2, 1, hour, 30));

  expect(onSelect).toHaveBeenCalledWith("2027-03-01");
});
