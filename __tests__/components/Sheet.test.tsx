import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import Toast from "react-native-toast-message";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";

import { renderComponent } from "../support/renderComponent";

const itOnAndroid = Platform.OS === "android" ? it : it.skip;

const getBottomSheet = () => screen.UNSAFE_getByType(BottomSheet.type);

function emitKeyboardEvent(eventName, height) {
  const [, listener] = jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.find(([name]) => name === eventName);
  act(() => listener({ height }));
}

function StackedSheets({ onFilterClose = jest.fn(), onAssigneeClose = jest.fn() }) {
  return (
    <Sheet title="Filter" onClose={onFilterClose}>
      <Sheet title="Assignee" onClose={onAssigneeClose} />
    </Sheet>
  );
}

afterEach(() => jest.useRealTimers());

it("hides a toast that would cover it", () => {
  const hide = jest.spyOn(Toast, "hide");

  renderComponent(<Sheet title="Filter" onClose={jest.fn()} />);

  expect(hide).toHaveBeenCalledTimes(1);
});

it("exposes its content and footer to screen readers", () => {
  renderComponent(
    <Sheet title="Filter" footer={<Button label="Apply" />} onClose={jest.fn()}>
      <Button label="High" />
    </Sheet>,
  );

  expect(screen.getByRole("button", { name: "High" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeOnTheScreen();
  // An accessible container would merge its children into one element on iOS.
  expect(getBottomSheet().props.accessible).toBe(false);
});

it("hides the screen behind it from screen readers", () => {
  renderComponent(
    <>
      <Text>My Issues</Text>
      <Sheet title="Filter" onClose={jest.fn()} />
    </>,
  );

  expect(screen.queryByText("My Issues")).toBeNull();
});

it("exposes only the topmost of two sheets", () => {
  renderComponent(<StackedSheets />);

  expect(screen.getByRole("heading")).toHaveTextContent("Assignee");
});

it("calls onClose when the backdrop is pressed", () => {
  const onClose = jest.fn();
  renderComponent(<Sheet title="Filter" onClose={onClose} />);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("calls onClose when it is dragged down", () => {
  const onClose = jest.fn();
  renderComponent(<Sheet title="Filter" onClose={onClose} />);

  act(() => getBottomSheet().props.onAnimate(0, -1));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("does not call onClose while it animates out", () => {
  const onClose = jest.fn();
  renderComponent(<Sheet title="Filter" onClose={onClose} />);
  act(() => getBottomSheet().props.onAnimate(-1, 0));

  screen.rerender(<Text>My Issues</Text>);
  act(() => getBottomSheet().props.onAnimate(0, -1));

  expect(onClose).not.toHaveBeenCalled();
});

it("stays rendered until its exit animation ends", () => {
  jest.useFakeTimers();
  renderComponent(<Sheet title="Filter" onClose={jest.fn()} />);
  act(() => getBottomSheet().props.onAnimate(-1, 0));

  screen.rerender(<Text>My Issues</Text>);
  expect(screen.getByText("Filter", { includeHiddenElements: true })).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(250));

  expect(screen.queryByText("Filter", { includeHiddenElements: true })).toBeNull();
});

it("is removed at once when unmounted before it appears", () => {
  renderComponent(<Sheet title="Filter" onClose={jest.fn()} />);

  screen.rerender(<Text>My Issues</Text>);

  expect(screen.queryByText("Filter", { includeHiddenElements: true })).toBeNull();
});

it("grows to clear the keyboard", () => {
  renderComponent(<Sheet title="Add entry" onClose={jest.fn()} />);

  emitKeyboardEvent("keyboardWillShow", 300);

  expect(getBottomSheet().props.snapPoints[0]).toBeGreaterThan(300);
});

itOnAndroid("closes only the topmost sheet on the back button", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const callbacks = { onFilterClose: jest.fn(), onAssigneeClose: jest.fn() };
  renderComponent(<StackedSheets {...callbacks} />);

  const [, onBackPress] = addEventListener.mock.lastCall;

  expect(onBackPress()).toBe(true);
  expect(callbacks.onAssigneeClose).toHaveBeenCalledTimes(1);
  expect(callbacks.onFilterClose).not.toHaveBeenCalled();
});
