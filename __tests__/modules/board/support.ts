import { fireEvent, screen, within } from "@testing-library/react-native";

import { operations } from "../../support/factories";
import { createTestDevice, launchApp } from "../../support/renderApp";
import { openTab, pressButton } from "../../support/userActions";

function createBoard(projectId, name, position = 0) {
  const id = `board-${name}`;
  const column = { id: `${id}-todo`, boardId: id, name: "Open", statusCategory: "todo", position };
  return { id, projectId, name, position, columns: [column] };
}

export function createProject(key, name, boardNames) {
  const id = `project-${key}`;
  const boards = boardNames.map((boardName, position) => createBoard(id, boardName, position));
  return { ...operations, id, key, name, boards };
}

/** addRoutes receives the device before the app is launched. */
export async function renderBoard(options = {}, addRoutes = (_device) => {}) {
  const device = await createTestDevice(options);
  addRoutes(device);
  await launchApp(device);
  await openTab("Board");
  return device;
}

export const getColumn = (name) => within(screen.getByLabelText(name, { exact: true }));

/** The order is that of the screen only until FlashList recycles a card. */
export function getCardKeys(columnName) {
  return getColumn(columnName)
    .queryAllByText(/^OPS-\d+$/)
    .map((key) => key.props.children);
}

export function getTabLabels() {
  return within(screen.getByTestId("column-strip"))
    .getAllByRole("tab")
    .map((tab) => tab.props.accessibilityLabel);
}

/** Does not advance the time, so the server has not answered when it returns. */
export async function moveIssue(issueKey, columnName) {
  await pressButton(new RegExp(`^Status of ${issueKey}:`));
  fireEvent.press(screen.getByRole("radio", { name: columnName }));
}
