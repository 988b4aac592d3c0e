import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

export function getIssueRow(issueKey) {
  return screen.getByRole("button", { name: new RegExp(`^${issueKey}, `) });
}

/** Returns the keys of the mounted rows. FlashList recycles them, so the order means nothing. */
export function getListedKeys() {
  const rows = screen.queryAllByRole("button", { name: /^[A-Z]+-\d+, / });
  return rows.map((row) => row.props.accessibilityLabel.split(",")[0]).sort();
}

export function getSectionCounts() {
  return ["To do", "In progress", "Done"].map((title) => {
    const [header] = screen.getAllByRole("button", { name: new RegExp(`^${title}, \\d+$`) });
    return Number(header.props.accessibilityLabel.split(", ")[1]);
  });
}

export async function typeSearch(text) {
  fireEvent.changeText(screen.getByPlaceholderText("Search title or key"), text);
  await advanceTime(200);
  await advanceTime(0);
}

/** Runs what a swipe on the row offers, the way a screen reader does. */
export async function runRowAction(issueKey, actionName) {
  fireEvent(getIssueRow(issueKey), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime(0);
}
