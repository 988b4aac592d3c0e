import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { advanceTime } from "./renderApp";
import { pressButton } from "./userActions";

export const getTitleInput = () => screen.getByLabelText("Title");

/** Opens the picker of a chip or of a New Issue row, such as "Priority", and selects an option. */
export async function selectFieldOption(field, option) {
  await pressButton(new RegExp(`^${field}[:,]`));
  fireEvent.press(screen.getByRole("radio", { name: option }));
  await advanceTime();
}

/** Taps the row of issueKey in My Issues. */
export function openIssueRow(issueKey) {
  return pressButton(new RegExp(`^${issueKey},`));
}

/** Delivers url as the system does while the app is running. */
export async function openUrl(url) {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => !results[index].value.remove.mock.lastCall);
  act(() => activeCalls.forEach(([, listener]) => listener({ url })));
  await advanceTime();
}

/** Changes an issue on the server and emits its event, as a teammate's edit does. */
export async function editRemotely({ data, realtime }, issueId, fields) {
  const issue = data.issues.find(({ id }) => id === issueId);
  Object.assign(issue, fields, { updatedAt: new Date().toISOString() });
  const payload = { issueId, projectId: issue.projectId };
  act(() => realtime.emit({ name: "issue:updated", payload }));
  await advanceTime();
}

export async function goOffline({ server, realtime }) {
  server.isOffline = true;
  act(() => realtime.disconnect());
  await advanceTime();
}

export function getPatchBodies({ server }) {
  return server.getRequests("PATCH /issues/:id").map(({ body }) => body);
}
