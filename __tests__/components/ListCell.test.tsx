import { render, screen } from "@testing-library/react-native";

import { ListCell } from "@/components/ListCell";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

/** Returns the handler as an event that is already scheduled holds it. */
function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId("cell").props.onLayout;
}

it("reports a late layout event under the cell's current index", () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  const deliverEvent = renderCell(previousHandler);
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  deliverEvent(LAYOUT_EVENT);

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it("drops a layout event that arrives after the cell has unmounted", () => {
  const onLayout = jest.fn();
  const deliverEvent = renderCell(onLayout);
  screen.unmount();

  deliverEvent(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
