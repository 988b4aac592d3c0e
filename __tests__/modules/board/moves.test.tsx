import { act, fireEvent, screen } from "@testing-library/react-native";

import { createIssue } from "../../support/factories";
import { getIssueRow } from "../../support/issueList";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { openTab, pressButton } from "../../support/userActions";
import { getCardKeys, getTabLabels, moveIssue, renderBoard } from "./support";

const renderTwoIssues = () => renderBoard({ issues: [createIssue(1), createIssue(2)] });

function expectCounts(todoLabel, doneLabel) {
  expect(getTabLabels()).toEqual(expect.arrayContaining([todoLabel, doneLabel]));
}

it("opens the status picker on a long press", async () => {
  await renderTwoIssues();

  fireEvent(getIssueRow("OPS-1"), "longPress");
  await advanceTime();

  expect(screen.getByRole("radio", { name: "To do" })).toBeChecked();
});

it("opens the status picker from a screen reader's action", async () => {
  await renderTwoIssues();

  fireEvent(getIssueRow("OPS-1"), "accessibilityAction", {
    nativeEvent: { actionName: "changeStatus" },
  });
  await advanceTime();

  expect(screen.getByRole("radio", { name: "To do" })).toBeChecked();
});

it("removes the card and changes both counts before the server answers", async () => {
  const { server } = await renderTwoIssues();
  const reply = createDeferredReply();
  server.on("PATCH /issues/:id", () => reply.promise);

  await moveIssue("OPS-1", "Done");

  expect(getCardKeys("To do")).toEqual(["OPS-2"]);
  expectCounts("To do, 1 issue", "Done, 1 issue");
  reply.resolve(createIssue(1, { columnId: "column-done" }));
  await advanceTime();
});

it("moves the card back on Undo", async () => {
  const { data } = await renderTwoIssues();
  await moveIssue("OPS-1", "Done");
  await advanceTime();

  await pressButton("Undo");

  expect(getCardKeys("To do").sort()).toEqual(["OPS-1", "OPS-2"]);
  expect(data.issues[0].columnId).toBe("column-todo");
});

it("rolls a rejected move back with a toast", async () => {
  const { server } = await renderTwoIssues();
  server.on("PATCH /issues/:id", () => httpError(400, "column_not_on_board"));

  await moveIssue("OPS-1", "Done");
  await advanceTime();

  expect(screen.getByText(/^OPS-1 wasn’t changed/)).toBeOnTheScreen();
  expect(getCardKeys("To do").sort()).toEqual(["OPS-1", "OPS-2"]);
  expectCounts("To do, 2 issues", "Done, 0 issues");
});

it("shows a teammate's move", async () => {
  const { data, realtime } = await renderTwoIssues();
  Object.assign(data.issues[0], { columnId: "column-done", updatedAt: new Date().toISOString() });

  const payload = { issueId: "issue-1", projectId: "project-ops" };
  act(() => realtime.emit({ name: "board:moved", payload }));
  await advanceTime();

  expect(getCardKeys("To do")).toEqual(["OPS-2"]);
  expectCounts("To do, 1 issue", "Done, 1 issue");
});

it("counts a move that is confirmed while the counts are being refetched", async () => {
  const { server } = await renderTwoIssues();
  const createCounts = (todoCount, doneCount) => ({
    items: [
      { columnId: "column-todo", count: todoCount },
      { columnId: "column-done", count: doneCount },
    ],
  });
  const outdatedReply = createDeferredReply();
  server.on("GET /issues/counts", () => outdatedReply.promise);
  await moveIssue("OPS-1", "Done");
  await advanceTime();
  server.on("GET /issues/counts", () => createCounts(0, 2));
  await moveIssue("OPS-2", "Done");
  await advanceTime();

  outdatedReply.resolve(createCounts(1, 1));
  await advanceTime();

  expectCounts("To do, 0 issues", "Done, 2 issues");
});

it("gives the reason in place of the picker when offline", async () => {
  const device = await renderTwoIssues();
  device.server.isOffline = true;
  await restartApp(device);
  await openTab("Board");

  await pressButton("Status of OPS-1: To do");

  expect(screen.getByText(/^You’re offline\. You can make changes/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Done" })).toBeNull();
});
