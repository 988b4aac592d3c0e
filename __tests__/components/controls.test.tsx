import { fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FloatingButton } from "@/components/FloatingButton";
import { SectionHeader } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Toggle } from "@/components/Toggle";

import { renderComponent } from "../support/renderComponent";

it.each(["isDisabled", "isLoading"])("Button ignores presses while %s", (propName) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

it("FloatingButton reports presses while dimmed", () => {
  const onPress = jest.fn();
  renderComponent(<FloatingButton label="New issue" isDisabled onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "New issue" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("Chip with onRemove is a remove button", () => {
  const onRemove = jest.fn();
  renderComponent(<Chip label="Priority: High" onRemove={onRemove} />);

  fireEvent.press(screen.getByRole("button", { name: "Remove Priority: High" }));

  expect(onRemove).toHaveBeenCalledTimes(1);
});

it("Toggle reports the opposite of its value", () => {
  const onChange = jest.fn();
  renderComponent(<Toggle label="Haptics" value onChange={onChange} />);

  fireEvent.press(screen.getByRole("switch", { name: "Haptics", checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it("SegmentedControl reports only a change of segment", () => {
  const onChange = jest.fn();
  const options = [
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
  ];
  renderComponent(
    <SegmentedControl label="Theme" options={options} value="light" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole("radio", { name: "Light" }));
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(onChange.mock.calls).toEqual([["dark"]]);
});

it("SectionHeader exposes its count and collapsed state", () => {
  renderComponent(<SectionHeader title="Done" count={24} isCollapsed onToggle={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Done, 24" })).toBeCollapsed();
});
