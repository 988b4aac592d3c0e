import { screen } from "@testing-library/react-native";

import { createIssue, dev, maya } from "../../support/factories";
import { getListedKeys, getSectionCounts } from "../../support/issueList";
import { createDeferredReply, httpError } from "../../support/mockServer";
import {
  advanceTime,
  createTestDevice,
  launchApp,
  renderApp,
  restartApp,
} from "../../support/renderApp";
import { pressButton, pullToRefresh } from "../../support/userActions";

const createIssues = () => [
  createIssue(1, { dueDate: "2027-01-09" }),
  createIssue(2, { columnId: "column-progress", dueDate: "2027-01-11" }),
  createIssue(3, { columnId: "column-review" }),
  createIssue(4, { columnId: "column-done", dueDate: "2027-01-01" }),
  createIssue(5, { assigneeId: dev.id }),
];

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 11, 23, 50)));

it("groups my issues by the status category of their column", async () => {
  await renderApp({ issues: createIssues() });

  expect(getSectionCounts()).toEqual([1, 2, 1]);
});

it("starts with Done collapsed", async () => {
  await renderApp({ issues: createIssues() });

  expect(getListedKeys()).toEqual(["OPS-1", "OPS-2", "OPS-3"]);
});

it("keeps a collapsed section collapsed after a restart", async () => {
  const device = await renderApp({ issues: createIssues() });

  await pressButton("In progress, 2");
  await restartApp(device);

  expect(getListedKeys()).toEqual(["OPS-1"]);
});

it("sums up the open and the overdue issues, leaving out done ones", async () => {
  await renderApp({ issues: createIssues() });

  expect(screen.getByText("3 open · 1 overdue")).toBeOnTheScreen();
});

it("turns Today into late when the app stays open past midnight", async () => {
  await renderApp({ issues: createIssues() });
  expect(screen.getByText("Today")).toBeOnTheScreen();

  await advanceTime(15 * 60_000);

  expect(screen.getByText("1 day late")).toBeOnTheScreen();
  expect(screen.getByText("3 open · 2 overdue")).toBeOnTheScreen();
});

it("loads every page of a long list", async () => {
  await renderApp({ issues: Array.from({ length: 1201 }, (_, index) => createIssue(index + 1)) });

  expect(screen.getByText("1201 open")).toBeOnTheScreen();
});

it("mounts a bounded number of rows for 5,000 issues", async () => {
  await renderApp({ issues: Array.from({ length: 5000 }, (_, index) => createIssue(index + 1)) });

  expect(getListedKeys().length).toBeLessThan(40);
});

it("refetches the issues on a pull to refresh", async () => {
  const { data } = await renderApp({ issues: [createIssue(1)] });
  data.issues.push(createIssue(2));

  await pullToRefresh();

  expect(getListedKeys()).toEqual(["OPS-1", "OPS-2"]);
});

it("refetches an empty list on a pull to refresh", async () => {
  const { data } = await renderApp({ issues: [] });
  data.issues.push(createIssue(1));

  await pullToRefresh();

  expect(getListedKeys()).toEqual(["OPS-1"]);
});

it("shows a skeleton while nothing is loaded or cached", async () => {
  const device = await createTestDevice();
  device.server.on("GET /issues", () => createDeferredReply().promise);

  await launchApp(device);

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("says so when nothing is assigned to me", async () => {
  await renderApp({ user: maya, issues: [] });

  expect(screen.getByText("Nothing assigned to you")).toBeOnTheScreen();
});

it("loads the list on Try again after a server error", async () => {
  const device = await createTestDevice();
  device.server.on("GET /issues", () => httpError(500, "internal_error"));
  await launchApp(device);
  expect(screen.getByText("Couldn’t load your issues")).toBeOnTheScreen();
  device.server.on("GET /issues", () => ({ items: [createIssue(1)], nextCursor: null }));

  await pressButton("Try again");

  expect(getListedKeys()).toEqual(["OPS-1"]);
});

it("keeps the cached list below a banner after a server error", async () => {
  const device = await renderApp({ issues: [createIssue(1)] });
  device.server.on("GET /issues", () => httpError(500, "internal_error"));

  await restartApp(device);

  expect(screen.getByText("Couldn’t refresh")).toBeOnTheScreen();
  expect(getListedKeys()).toEqual(["OPS-1"]);
});
