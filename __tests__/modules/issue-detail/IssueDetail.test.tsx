import { fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { createIssue, dev } from "../../support/factories";
import {
  editRemotely,
  getPatchBodies,
  openIssueRow,
  selectFieldOption,
} from "../../support/issueScreens";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { pickDate } from "../../support/nativeControls";
import { operationsWithTwoBoards } from "../../support/projects";
import { advanceTime, renderApp } from "../../support/renderApp";
import { getButton, pressButton, queryButton } from "../../support/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderIssue(fields = {}) {
  const issues = [createIssue(1, fields)];
  const device = await renderApp({ issues, projects: [operationsWithTwoBoards] });
  await openIssueRow("OPS-1");
  return device;
}

const getFollowSwitch = () => screen.getByRole("switch", { name: "Follow" });

describe("loading", () => {
  test("shows the row's title and chips before the detail arrives", async () => {
    const { server } = await renderApp({ issues: [createIssue(1)] });
    server.on("GET /issues/:id", () => createDeferredReply().promise);

    await openIssueRow("OPS-1");

    expect(getButton("Title: Issue 1")).toBeOnTheScreen();
    expect(getButton("Status: To do")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Loading issue" })).toBeOnTheScreen();
  });

  test("loads the sections on a retry after a server error", async () => {
    const { server, data } = await renderApp({ issues: [createIssue(1)] });
    server.on("GET /issues/:id", () => httpError(500, "internal_error"));
    await openIssueRow("OPS-1");
    await advanceTime(10_000);

    server.on("GET /issues/:id", () => data.issues[0]);
    await pressButton("Retry");

    expect(screen.getByRole("heading", { name: "Sub-issues" })).toBeOnTheScreen();
  });

  test("shows a teammate's change on its realtime event", async () => {
    const device = await renderIssue();

    await editRemotely(device, "issue-1", { priority: "highest" });

    expect(getButton("Priority: Highest")).toBeOnTheScreen();
  });

  test("replaces an open issue with the gone state when access is lost", async () => {
    const device = await renderIssue();
    device.server.on("GET /issues/:id", () => httpError(404, "not_found"));

    await editRemotely(device, "issue-1", {});

    expect(screen.getByText("OPS-1 isn’t available")).toBeOnTheScreen();
    expect(queryButton("Title: Issue 1")).toBeNull();
  });
});

describe("chips", () => {
  test.each([
    ["Status", "Done", { columnId: "column-done" }],
    ["Assignee", "Dev Kapoor", { assigneeId: dev.id }],
    ["Assignee", "Unassigned", { assigneeId: null }],
    ["Priority", "High", { priority: "high" }],
    ["Type", "Bug", { typeId: "type-bug" }],
  ])("setting %s to %s sends only that field", async (field, option, expectedPatch) => {
    const device = await renderIssue();

    await selectFieldOption(field, option);

    expect(getButton(`${field}: ${option}`)).toBeOnTheScreen();
    expect(getPatchBodies(device)).toEqual([expectedPatch]);
  });

  test("each label tap adds to the labels chosen before", async () => {
    const device = await renderIssue();
    await pressButton("Labels: None");

    fireEvent.press(screen.getByRole("checkbox", { name: "backend" }));
    fireEvent.press(screen.getByRole("checkbox", { name: "billing" }));
    await advanceTime();

    expect(getPatchBodies(device).at(-1)).toEqual({ labelIds: ["label-backend", "label-billing"] });
  });

  test("shows an edit at once and rolls it back with a toast on rejection", async () => {
    const { server } = await renderIssue();
    const reply = createDeferredReply();
    server.on("PATCH /issues/:id", () => reply.promise);
    await selectFieldOption("Priority", "High");
    expect(getButton("Priority: High")).toBeOnTheScreen();

    reply.resolve(httpError(500, "internal_error"));
    await advanceTime();

    expect(getButton("Priority: Medium")).toBeOnTheScreen();
    expect(screen.getByText(/^OPS-1 wasn’t changed/)).toBeOnTheScreen();
  });

  test("keeps a pending priority and a teammate's due date", async () => {
    const device = await renderIssue();
    const reply = createDeferredReply();
    device.server.on("PATCH /issues/:id", async ({ body }) => {
      await reply.promise;
      return Object.assign(device.data.issues[0], body);
    });
    await selectFieldOption("Priority", "High");

    await editRemotely(device, "issue-1", { dueDate: "2099-03-01" });
    reply.resolve();
    await advanceTime();

    expect(getButton("Priority: High")).toBeOnTheScreen();
    expect(getButton("Due date: Mar 1, 2099")).toBeOnTheScreen();
  });
});

describe("due date", () => {
  test.each([
    ["America/Los_Angeles", 0],
    ["America/Los_Angeles", 23],
    ["Pacific/Auckland", 0],
    ["Pacific/Auckland", 23],
  ])("1 March picked in %s at %i:30 is sent and shown as 1 March", async (timeZone, hour) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(2027, 0, 11, hour, 30));
    const device = await renderIssue();
    await pressButton("Due date: None");
    await pressButton("Pick a date");

    pickDate(new Date(2027, 2, 1, hour, 30));
    await advanceTime();

    expect(getPatchBodies(device)).toEqual([{ dueDate: "2027-03-01" }]);
    expect(getButton("Due date: Mar 1")).toBeOnTheScreen();
  });

  test("Today becomes late when the screen stays open past midnight", async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 23, 59, 50));
    await renderIssue({ dueDate: "2027-03-01" });
    expect(getButton("Due date: Today")).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(getButton("Due date: Mar 1, 1 day late")).toBeOnTheScreen();
  });
});

describe("follow", () => {
  test("stays on after the server confirms it", async () => {
    const { server, data } = await renderIssue();
    server.on("PUT /issues/:id/watch", () => {
      data.issues[0].isWatching = true;
      return null;
    });

    fireEvent.press(getFollowSwitch());
    await advanceTime();

    expect(getFollowSwitch()).toBeChecked();
  });

  test("turns off at once and rolls back on rejection", async () => {
    const { server } = await renderIssue({ isWatching: true });
    const reply = createDeferredReply();
    server.on("DELETE /issues/:id/watch", () => reply.promise);
    fireEvent.press(getFollowSwitch());
    await advanceTime();
    expect(getFollowSwitch()).not.toBeChecked();

    reply.resolve(httpError(500, "internal_error"));
    await advanceTime();

    expect(getFollowSwitch()).toBeChecked();
  });
});

describe("menu", () => {
  test.each([
    ["Copy key", "OPS-1"],
    ["Copy link", "tessera://issues/OPS-1"],
  ])("%s writes %s to the clipboard", async (action, expectedText) => {
    await renderIssue();
    await pressButton("More actions");

    await pressButton(action);

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  test("a move to another board keeps the status category", async () => {
    const device = await renderIssue({ columnId: "column-review" });
    await pressButton("More actions");

    await selectFieldOption("Move to board", "Incidents");

    expect(getPatchBodies(device)).toEqual([
      { boardId: "board-incidents", columnId: "board-incidents-in_progress" },
    ]);
    expect(screen.getByText("OPS-1 moved to Incidents")).toBeOnTheScreen();
  });
});
