import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { showToast } from "@/utils/toast";

import { renderComponent } from "../support/renderComponent";

const MESSAGE = "OPS-42 moved to Done";

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(<></>);
});
afterEach(() => jest.useRealTimers());

it("announces the message to screen readers", () => {
  act(() => showToast({ message: MESSAGE }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
});

it("hides the toast after a timeout", () => {
  act(() => showToast({ message: MESSAGE }));
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("hides the toast when its action runs", () => {
  const onPress = jest.fn();
  act(() => showToast({ message: MESSAGE, action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("keeps a toast that the action shows", () => {
  const onPress = () => showToast({ message: "Move undone" });
  act(() => showToast({ message: MESSAGE, action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(screen.getByText("Move undone")).toBeOnTheScreen();
});
