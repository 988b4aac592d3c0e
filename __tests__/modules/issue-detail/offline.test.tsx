import { screen } from "@testing-library/react-native";

import { PREFETCH_IDLE_DELAY_MS, PREFETCH_ISSUE_COUNT } from "@/store/offline/prefetch.listeners";

import { createIssue, createIssueSummary, dev } from "../../support/factories";
import { editRemotely, goOffline, openIssueRow, openUrl } from "../../support/issueScreens";
import { advanceTime, renderApp, restartApp } from "../../support/renderApp";
import { getButton, pressButton } from "../../support/userActions";

const links = [{ id: "link-2", relation: "blocks", issue: createIssueSummary(2) }];

async function restartOffline(device) {
  await advanceTime();
  device.server.isOffline = true;
  await restartApp(device);
}

function getPrefetchedIds({ server }) {
  return server.getRequests("GET /issues/:id/comments").map(({ route }) => route.split("/")[2]);
}

test("every edit is disabled offline", async () => {
  const device = await renderApp({ issues: [createIssue(1, { links })] });
  await openIssueRow("OPS-1");

  await goOffline(device);

  const editButtons = screen.getAllByRole("button", {
    name: /^(Title|Status|Assignee|Priority|Type|Due date|Labels):|^(Add|Remove) (link|sub-issue)/,
  });
  expect(editButtons).toHaveLength(10);
  editButtons.forEach((button) => expect(button).toBeDisabled());
  expect(screen.getByRole("switch", { name: "Follow" })).toBeDisabled();
});

test("a teammate's issue that was opened before is readable after an offline restart", async () => {
  const device = await renderApp({ issues: [createIssue(1, { links, assigneeId: dev.id })] });
  await openUrl("tessera://issues/OPS-1");
  await restartOffline(device);

  await openUrl("tessera://issues/OPS-1");
  await advanceTime();

  expect(getButton(/^Blocks, OPS-2/)).toBeOnTheScreen();
});

test("a stored detail takes the fields of a newer row", async () => {
  const device = await renderApp({ issues: [createIssue(1, { columnId: "column-done" })] });
  await openUrl("tessera://issues/OPS-1");
  await pressButton("Back");
  Object.assign(device.data.issues[0], { priority: "high", updatedAt: new Date().toISOString() });
  await restartApp(device);
  await restartOffline(device);

  await openUrl("tessera://issues/OPS-1");

  expect(screen.getByRole("heading", { name: "Sub-issues" })).toBeOnTheScreen();
  expect(getButton("Priority: High")).toBeOnTheScreen();
});

test("an issue that is only in a list shows its row and explains the rest", async () => {
  const device = await renderApp({ issues: [createIssue(1)] });
  await goOffline(device);

  await openIssueRow("OPS-1");
  await advanceTime();

  expect(getButton("Title: Issue 1")).toBeOnTheScreen();
  expect(screen.getByText("Details aren’t available offline")).toBeOnTheScreen();
});

describe("prefetch", () => {
  test("makes an issue that was never opened readable after an offline restart", async () => {
    const device = await renderApp({ issues: [createIssue(1, { links })] });
    await advanceTime(PREFETCH_IDLE_DELAY_MS);
    await restartOffline(device);

    await openIssueRow("OPS-1");

    expect(getButton(/^Blocks, OPS-2/)).toBeOnTheScreen();
  });

  test("loads only the 50 most urgent open issues", async () => {
    const urgentIssues = Array.from({ length: PREFETCH_ISSUE_COUNT }, (_value, index) =>
      createIssue(index + 1, { dueDate: "2027-01-02" }),
    );
    const doneIssue = createIssue(98, { dueDate: "2027-01-01", columnId: "column-done" });
    const device = await renderApp({ issues: [...urgentIssues, doneIssue, createIssue(99)] });

    await advanceTime(PREFETCH_IDLE_DELAY_MS);

    expect(getPrefetchedIds(device).sort()).toEqual(urgentIssues.map(({ id }) => id).sort());
  });

  test("loads an issue again only after it has changed", async () => {
    const device = await renderApp({ issues: [createIssue(1), createIssue(2)] });
    await advanceTime(PREFETCH_IDLE_DELAY_MS);

    await editRemotely(device, "issue-1", { title: "Renamed" });
    await advanceTime(PREFETCH_IDLE_DELAY_MS);

    expect(getPrefetchedIds(device)).toEqual(["issue-2", "issue-1", "issue-1"]);
  });
});
