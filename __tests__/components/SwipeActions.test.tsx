import { act, fireEvent, screen } from "@testing-library/react-native";
import Check from "lucide-react-native/icons/check";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Button } from "@/components/Button";
import { SwipeActions } from "@/components/SwipeActions";

import { renderComponent } from "../support/renderComponent";

function IssueRow({
  issueKey = "OPS-1",
  onDone = jest.fn(),
  onPress = jest.fn(),
  isDisabled = false,
}) {
  return (
    <SwipeActions
      recycleKey={issueKey}
      isDisabled={isDisabled}
      actions={[{ label: "Done", icon: Check, tone: "success", onPress: onDone }]}
    >
      <Button label={issueKey} onPress={onPress} />
    </SwipeActions>
  );
}

function startSwipe() {
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpenStartDrag());
}

const queryDoneButton = () => screen.queryByRole("button", { name: "Done" });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("renders no buttons while closed", () => {
  renderComponent(<IssueRow />);
  expect(queryDoneButton()).toBeNull();
});

it("runs an action after a swipe", () => {
  const onDone = jest.fn();
  renderComponent(<IssueRow onDone={onDone} />);

  startSwipe();
  fireEvent.press(queryDoneButton());

  expect(onDone).toHaveBeenCalledTimes(1);
});

it("ignores a press on the row during a swipe", () => {
  const onPress = jest.fn();
  renderComponent(<IssueRow onPress={onPress} />);

  startSwipe();
  fireEvent.press(screen.getByRole("button", { name: "OPS-1" }));

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ["it is recycled for another item", { issueKey: "OPS-2" }],
  ["it is disabled", { isDisabled: true }],
])("closes when %s", (_description, props) => {
  renderComponent(<IssueRow />);
  startSwipe();

  screen.rerender(<IssueRow {...props} />);

  expect(queryDoneButton()).toBeNull();
});
