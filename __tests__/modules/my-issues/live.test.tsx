import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { PREFETCH_IDLE_DELAY_MS } from "@/store/offline/prefetch.listeners";
import { describeIssue } from "@/utils/describeIssue";

import { createIssue, dev, operations } from "../../support/factories";
import { getListedKeys, getSectionCounts } from "../../support/issueList";
import { editRemotely, openIssueRow } from "../../support/issueScreens";
import { createDeferredReply } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";
import { pressByRole } from "../../support/userActions";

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

describe("while an older list is still loading", () => {
  /** Returns the function that delivers the list as it is now. */
  async function startSlowRefetch({ data, realtime, server }) {
    const items = JSON.parse(JSON.stringify(data.issues));
    const reply = createDeferredReply();
    server.on("GET /issues", () => reply.promise);
    act(() => realtime.connect());
    await advanceTime();
    return async () => {
      reply.resolve({ items, nextCursor: null });
      await advanceTime();
    };
  }

  it("keeps a change that arrives", async () => {
    const device = await renderThreeIssues();
    const finishRefetch = await startSlowRefetch(device);
    await changeIssue(device, 2, { title: "Renamed" });

    await finishRefetch();

    expect(screen.getByText("Renamed")).toBeOnTheScreen();
  });

  it("keeps out an issue that is no longer accessible", async () => {
    const device = await renderThreeIssues();
    const finishRefetch = await startSlowRefetch(device);
    device.data.issues.pop();
    const payload = { issueId: "issue-3", projectId: "project-ops" };
    act(() => device.realtime.emit({ name: "issue:updated", payload }));
    await advanceTime();

    await finishRefetch();

    expect(getListedKeys()).toEqual(["OPS-1", "OPS-2"]);
  });

  it("keeps a follow that comes after a teammate's change", async () => {
    const device = await renderThreeIssues();
    device.server.on("PUT /issues/:id/watch", () => undefined);
    await advanceTime(PREFETCH_IDLE_DELAY_MS);
    await openIssueRow("OPS-2");
    const finishRefetch = await startSlowRefetch(device);
    await editRemotely(device, "issue-2", { title: "Renamed" });
    await pressByRole("switch", "Follow");

    await finishRefetch();

    expect(screen.getByRole("switch", { name: "Follow" })).toBeChecked();
  });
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
