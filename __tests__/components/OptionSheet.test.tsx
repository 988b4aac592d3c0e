import { fireEvent, screen } from "@testing-library/react-native";

import { ActionSheet } from "@/components/ActionSheet";
import { MultiOptionSheet } from "@/components/MultiOptionSheet";
import { OptionSheet } from "@/components/OptionSheet";

import { renderComponent } from "../support/renderComponent";

const createOptions = (optionCount) =>
  Array.from({ length: optionCount }, (_, index) => ({ value: index, label: `Option ${index}` }));

function renderOptionSheet(optionCount) {
  const calls = [];
  const result = renderComponent(
    <OptionSheet
      title="Options"
      options={createOptions(optionCount)}
      selectedValue={0}
      onSelect={(value) => calls.push(`select ${value}`)}
      onClose={() => calls.push("close")}
    />,
  );
  return { ...result, calls };
}

describe("OptionSheet", () => {
  it("marks the selected option", () => {
    renderOptionSheet(3);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Option 0");
  });

  it("calls onSelect and then onClose", () => {
    const { calls } = renderOptionSheet(3);
    fireEvent.press(screen.getByRole("radio", { name: "Option 2" }));
    expect(calls).toEqual(["select 2", "close"]);
  });

  it("plays a haptic on selection", () => {
    const { playHaptic } = renderOptionSheet(3);
    fireEvent.press(screen.getByRole("radio", { name: "Option 2" }));
    expect(playHaptic.mock.calls).toEqual([["selection"]]);
  });

  it("has no search field for a short list", () => {
    renderOptionSheet(8);
    expect(screen.queryByRole("searchbox")).toBeNull();
  });

  it("renders only the first rows of 500 options", () => {
    renderOptionSheet(500);
    expect(screen.getAllByRole("radio").length).toBeLessThan(30);
  });

  it("finds an option regardless of case and outer spaces", () => {
    renderOptionSheet(500);
    fireEvent.changeText(screen.getByRole("searchbox"), " OPTION 499 ");
    expect(screen.getByRole("radio")).toHaveAccessibleName("Option 499");
  });

  it("names the search term when nothing matches", () => {
    renderOptionSheet(20);
    fireEvent.changeText(screen.getByRole("searchbox"), "zebra");
    expect(screen.getByText("Nothing matches “zebra”.")).toBeOnTheScreen();
  });
});

describe("MultiOptionSheet", () => {
  it.each([
    ["checkbox", "Option 2", [0, 1, 2]],
    ["checkbox", "Option 0", [1]],
    ["button", "Clear", []],
  ])("reports the whole selection after a press on %s %s", (role, name, expectedValues) => {
    const onChange = jest.fn();
    renderComponent(
      <MultiOptionSheet
        title="Options"
        options={createOptions(3)}
        selectedValues={[0, 1]}
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole(role, { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValues);
  });
});

describe("ActionSheet", () => {
  it("calls onClose before the action, so that the action can open another sheet", () => {
    const calls = [];
    renderComponent(
      <ActionSheet
        title="Comment"
        actions={[{ label: "Delete", onPress: () => calls.push("delete") }]}
        onClose={() => calls.push("close")}
      />,
    );

    fireEvent.press(screen.getByRole("button", { name: "Delete" }));

    expect(calls).toEqual(["close", "delete"]);
  });
});
