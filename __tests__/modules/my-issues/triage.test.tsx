import { fireEvent, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { createIssue, operations } from "../../support/factories";
import { getIssueRow, getSectionCounts, runRowAction } from "../../support/issueList";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";
import { pressButton, pressByRole } from "../../support/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const renderTwoIssues = () => renderApp({ issues: [createIssue(1), createIssue(2)] });

async function openRowMenu(issueKey) {
  fireEvent(getIssueRow(issueKey), "longPress");
  await advanceTime(300);
}

it("moves the row before the server answers", async () => {
  const { server } = await renderTwoIssues();
  server.on("PATCH /issues/:id", () => createDeferredReply().promise);

  await runRowAction("OPS-1", "Done");

  expect(getSectionCounts()).toEqual([1, 0, 1]);
});

it("starts an issue in the first in-progress column of its board", async () => {
  const { server } = await renderTwoIssues();

  await runRowAction("OPS-1", "Start");

  expect(server.getRequests("PATCH /issues/issue-1")[0].body).toEqual({
    columnId: "column-progress",
  });
});

it("does not offer Start on a board without an in-progress column", async () => {
  const [board] = operations.boards;
  const columns = board.columns.filter((column) => column.statusCategory !== "in_progress");
  await renderApp({
    projects: [{ ...operations, boards: [{ ...board, columns }] }],
    issues: [createIssue(1)],
  });

  const actionNames = getIssueRow("OPS-1").props.accessibilityActions.map(({ name }) => name);

  expect(actionNames).toEqual(["Done", "More actions"]);
});

it("names the issue and its new status in a toast", async () => {
  await renderTwoIssues();

  await pressButton("Status of OPS-1: To do");
  await pressByRole("radio", "In review");

  expect(screen.getByText("OPS-1 moved to In review")).toBeOnTheScreen();
});

it("moves the issue back on Undo", async () => {
  const { data } = await renderTwoIssues();
  await runRowAction("OPS-1", "Start");

  await pressButton("Undo");

  expect(getSectionCounts()).toEqual([2, 0, 0]);
  expect(data.issues[0].columnId).toBe("column-todo");
});

it("sends nothing when the current value is chosen again", async () => {
  const { server } = await renderTwoIssues();

  await pressButton("Status of OPS-1: To do");
  await pressByRole("radio", "To do");

  expect(server.getRequests("PATCH /issues/:id")).toEqual([]);
});

it("rolls a rejected move back and says why", async () => {
  const { server } = await renderTwoIssues();
  server.on("PATCH /issues/:id", () => httpError(400, "column_not_on_board"));

  await runRowAction("OPS-1", "Start");
  await advanceTime();

  expect(getSectionCounts()).toEqual([2, 0, 0]);
  expect(screen.getByText(/That status is no longer on this board/)).toBeOnTheScreen();
});

it("keeps the second of two quick edits when the first is rejected", async () => {
  const { server, data } = await renderTwoIssues();
  const firstReply = createDeferredReply();
  server.on("PATCH /issues/:id", ({ body }) =>
    body.columnId ? firstReply.promise : Object.assign(data.issues[0], body),
  );
  await runRowAction("OPS-1", "Start");
  await openRowMenu("OPS-1");
  await pressButton(/^Priority/);
  await pressByRole("radio", "Highest");

  firstReply.resolve(httpError(400, "column_not_on_board"));
  await advanceTime();

  expect(getIssueRow("OPS-1")).toHaveAccessibleName(/Highest priority/);
  expect(getSectionCounts()).toEqual([2, 0, 0]);
});

it("sets the due date from the row's menu", async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  const { data } = await renderTwoIssues();
  await openRowMenu("OPS-1");

  await pressButton(/^Due date/);
  fireEvent.press(screen.getByText("Tomorrow"));
  await advanceTime();

  expect(data.issues[0].dueDate).toBe("2027-01-12");
});

it("copies the key from the row's menu", async () => {
  await renderTwoIssues();
  await openRowMenu("OPS-2");

  await pressButton("Copy key");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("OPS-2");
});
