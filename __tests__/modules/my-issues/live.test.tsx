import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { describeIssue } from "@/utils/describeIssue";

import { createIssue, dev, operations } from "../../support/factories";
import { getListedKeys, getSectionCounts } from "../../support/issueList";
import { createDeferredReply } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";

// Each render of a row describes its issue once, so this spy counts the renders.
jest.mock("@/utils/describeIssue", () => ({
  describeIssue: jest.fn(jest.requireActual("@/utils/describeIssue").describeIssue),
}));

const renderThreeIssues = () =>
  renderApp({ issues: [1, 2, 3].map((number) => createIssue(number)) });

/** Changes the issue on the server, or creates it, and sends the event. */
async function changeIssue({ data, realtime }, number, fields, name = "issue:updated") {
  const issue = createIssue(number, { updatedAt: new Date().toISOString(), ...fields });
  data.issues = [...data.issues.filter(({ id }) => id !== issue.id), issue];
  act(() => realtime.emit({ name, payload: { issueId: issue.id, projectId: issue.projectId } }));
  await advanceTime();
}

it("adds an issue that is assigned to me", async () => {
  const device = await renderThreeIssues();

  await changeIssue(device, 4, {});

  expect(getListedKeys()).toContain("OPS-4");
});

it("removes an issue that is taken from me", async () => {
  const device = await renderThreeIssues();

  await changeIssue(device, 2, { assigneeId: dev.id });

  expect(getListedKeys()).toEqual(["OPS-1", "OPS-3"]);
});

it("follows a teammate's move", async () => {
  const device = await renderThreeIssues();

  await changeIssue(device, 2, { columnId: "column-done" }, "board:moved");

  expect(getSectionCounts()).toEqual([2, 0, 1]);
});

it("refetches the changed issue and not the list", async () => {
  const device = await renderThreeIssues();
  device.server.requests.length = 0;

  await changeIssue(device, 2, { title: "Renamed" });

  expect(device.server.requests.map(({ route }) => route)).toEqual(["GET /issues/issue-2"]);
});

it("renders only the changed issue's row again", async () => {
  const device = await renderThreeIssues();
  describeIssue.mockClear();

  await changeIssue(device, 2, { title: "Renamed" });

  const renderedKeys = describeIssue.mock.calls.map(([issue]) => issue.key);
  expect(new Set(renderedKeys)).toEqual(new Set(["OPS-2"]));
});

it("keeps a change that arrives while an older list is still loading", async () => {
  const device = await renderThreeIssues();
  const staleIssues = device.data.issues;
  const listReply = createDeferredReply();
  device.server.on("GET /issues", () => listReply.promise);
  act(() => device.realtime.connect());
  await advanceTime();
  await changeIssue(device, 2, { title: "Renamed" });

  listReply.resolve({ items: staleIssues, nextCursor: null });
  await advanceTime();

  expect(screen.getByText("Renamed")).toBeOnTheScreen();
});

it("loads a column that an administrator added when an issue moves into it", async () => {
  const device = await renderThreeIssues();
  const [board] = operations.boards;
  const column = { ...board.columns[1], id: "column-qa", name: "QA" };
  device.data.projects = [
    { ...operations, boards: [{ ...board, columns: [...board.columns, column] }] },
  ];

  await changeIssue(device, 2, { columnId: column.id }, "board:moved");

  expect(getSectionCounts()).toEqual([2, 1, 0]);
});

it("refetches the list when the socket reconnects", async () => {
  const { data, realtime } = await renderThreeIssues();
  data.issues.push(createIssue(4));

  act(() => realtime.connect());
  await advanceTime();

  expect(getListedKeys()).toContain("OPS-4");
});

it("refetches the list on returning to the foreground", async () => {
  const { data } = await renderThreeIssues();
  data.issues.push(createIssue(4));

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  await advanceTime();

  expect(getListedKeys()).toContain("OPS-4");
});
