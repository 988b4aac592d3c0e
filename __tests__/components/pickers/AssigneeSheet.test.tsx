import { fireEvent, screen } from "@testing-library/react-native";

import { AssigneeSheet } from "@/components/pickers/AssigneeSheet";

import { renderComponent } from "../../support/renderComponent";

const MEMBERS = [
  { id: "dev-id", username: "dkap", displayName: "Dev Kapoor", avatarUrl: null },
  { id: "maya-id", username: "maya", displayName: "Maya Okafor", avatarUrl: null },
];

function renderAssigneeSheet() {
  const onSelect = jest.fn();
  renderComponent(
    <AssigneeSheet
      members={MEMBERS}
      currentUserId="maya-id"
      value="dev-id"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  return onSelect;
}

const getOptionNames = () =>
  screen.getAllByRole("radio").map((option) => option.props.accessibilityLabel);

it("lists the current user first, then Unassigned, then the other members", () => {
  renderAssigneeSheet();
  expect(getOptionNames()).toEqual(["Me, Maya Okafor", "Unassigned", "Dev Kapoor"]);
});

it("selects null for Unassigned", () => {
  const onSelect = renderAssigneeSheet();
  fireEvent.press(screen.getByRole("radio", { name: "Unassigned" }));
  expect(onSelect).toHaveBeenCalledWith(null);
});

it("finds a member by username", () => {
  renderAssigneeSheet();
  fireEvent.changeText(screen.getByRole("searchbox"), "@dkap");
  expect(getOptionNames()).toEqual(["Dev Kapoor"]);
});
