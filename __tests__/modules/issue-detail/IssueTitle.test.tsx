import { fireEvent, screen } from "@testing-library/react-native";

import { createIssue } from "../../support/factories";
import {
  editRemotely,
  getPatchBodies,
  getTitleInput,
  goOffline,
  openIssueRow,
} from "../../support/issueScreens";
import { httpError } from "../../support/mockServer";
import { renderApp, restartApp } from "../../support/renderApp";
import { getButton, pressButton } from "../../support/userActions";

const CONFLICT_WARNING = "Changed by someone else";

async function renderEditor(typedTitle) {
  const device = await renderApp({ issues: [createIssue(1)] });
  await openIssueRow("OPS-1");
  await pressButton("Title: Issue 1");
  if (typedTitle !== undefined) fireEvent.changeText(getTitleInput(), typedTitle);
  return device;
}

test("saves a pasted title on one line, with its markup as text", async () => {
  const device = await renderEditor("  <b>x</b> &\n<script> ");

  await pressButton("Save");

  expect(getPatchBodies(device)).toEqual([{ title: "<b>x</b> & <script>" }]);
  expect(getButton("Title: <b>x</b> & <script>")).toBeOnTheScreen();
});

test.each([
  ["unchanged", "Issue 1 "],
  ["blank", "  "],
  ["201 characters long", "a".repeat(201)],
])("disables Save when the title is %s", async (_description, title) => {
  await renderEditor(title);

  expect(getButton("Save")).toBeDisabled();
});

test("disables Save and keeps the text when the connection drops", async () => {
  const device = await renderEditor("Mine");

  await goOffline(device);

  expect(getButton("Save")).toBeDisabled();
  expect(getTitleInput()).toHaveDisplayValue("Mine");
});

test("Cancel without changes closes the editor without a question", async () => {
  await renderEditor();

  await pressButton("Cancel");

  expect(getButton("Title: Issue 1")).toBeOnTheScreen();
});

test("Cancel with changes keeps the text until Discard is confirmed", async () => {
  await renderEditor("Mine");

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(getTitleInput()).toHaveDisplayValue("Mine");
});

test("a discarded title is not restored", async () => {
  await renderEditor("Mine");
  await pressButton("Cancel");
  await pressButton("Discard");

  await pressButton("Title: Issue 1");

  expect(getTitleInput()).toHaveDisplayValue("Issue 1");
});

test("a rejected save keeps the typed title as a draft", async () => {
  const { server } = await renderEditor("Mine");
  server.on("PATCH /issues/:id", () => httpError(500, "internal_error"));
  await pressButton("Save");

  await pressButton("Continue");

  expect(getTitleInput()).toHaveDisplayValue("Mine");
});

test("the draft survives a restart", async () => {
  await restartApp(await renderEditor("Mine"));
  await openIssueRow("OPS-1");

  await pressButton("Continue");

  expect(getTitleInput()).toHaveDisplayValue("Mine");
});

describe("a teammate's edit while the editor is open", () => {
  test("of another field shows no warning", async () => {
    const device = await renderEditor("Mine");

    await editRemotely(device, "issue-1", { priority: "high" });

    expect(screen.queryByText(CONFLICT_WARNING)).toBeNull();
  });

  test("of the title warns, also after further typing", async () => {
    const device = await renderEditor("Mine");

    await editRemotely(device, "issue-1", { title: "Theirs" });
    fireEvent.changeText(getTitleInput(), "Mine, longer");

    expect(screen.getByText(CONFLICT_WARNING)).toBeOnTheScreen();
  });

  test("is replaced by a later save", async () => {
    const device = await renderEditor("Mine");
    await editRemotely(device, "issue-1", { title: "Theirs" });

    await pressButton("Save");

    expect(device.data.issues[0].title).toBe("Mine");
  });

  test("can be viewed and adopted", async () => {
    const device = await renderEditor("Mine");
    await editRemotely(device, "issue-1", { title: "Theirs" });

    await pressButton("View");
    await pressButton("Use their version");

    expect(getTitleInput()).toHaveDisplayValue("Theirs");
    expect(screen.queryByText(CONFLICT_WARNING)).toBeNull();
  });
});
