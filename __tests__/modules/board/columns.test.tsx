import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl, ScrollView } from "react-native";
import PagerView from "react-native-pager-view";

import { createIssue } from "../../support/factories";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { swipeToPage } from "../../support/nativeControls";
import { advanceTime, restartApp } from "../../support/renderApp";
import { openTab, pressButton, pressByRole } from "../../support/userActions";
import { getCardKeys, getColumn, getTabLabels, renderBoard } from "./support";

const createIssues = (count) =>
  Array.from({ length: count }, (_, index) => createIssue(index + 1, { assigneeId: null }));

function getColumnRequests(server) {
  return server.getRequests("GET /issues").filter(({ query }) => query.columnId);
}

function getLoadedColumnIds(server) {
  return [...new Set(getColumnRequests(server).map(({ query }) => query.columnId))];
}

async function pullToRefresh(columnName) {
  act(() => void getColumn(columnName).UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

describe("the strip", () => {
  it("shows the server's count, also of a column that is not loaded", async () => {
    await renderBoard({
      issues: [...createIssues(60), createIssue(99, { columnId: "column-done" })],
    });

    expect(getTabLabels()).toEqual([
      "To do, 60 issues",
      "In progress, 0 issues",
      "In review, 0 issues",
      "Done, 1 issue",
    ]);
  });

  it("follows a swipe", async () => {
    await renderBoard();

    swipeToPage(1);
    await advanceTime();

    expect(screen.getByRole("tab", { name: /^In progress/ })).toBeSelected();
  });

  it("turns the pager to the column that is tapped", async () => {
    await renderBoard();
    const pager = screen.UNSAFE_getByType(PagerView).instance;
    const setPage = jest.spyOn(pager, "setPage").mockImplementation();

    await pressByRole("tab", /^Done/);

    expect(setPage).toHaveBeenCalledWith(3);
  });

  it("centres the current column", async () => {
    await renderBoard();
    const fireLayout = (element, layout) =>
      fireEvent(element, "layout", { nativeEvent: { layout } });
    fireLayout(screen.getByTestId("column-strip"), { x: 0, width: 300 });
    fireLayout(screen.getByRole("tab", { name: /^In progress/ }), { x: 400, width: 100 });

    swipeToPage(1);
    await advanceTime();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 300, animated: true });
  });
});

describe("loading", () => {
  it("requests only the current column and its neighbour", async () => {
    const { server } = await renderBoard();

    expect(getLoadedColumnIds(server)).toEqual(["column-todo", "column-progress"]);
  });

  it("requests the next neighbour after a swipe", async () => {
    const { server } = await renderBoard();

    swipeToPage(1);
    await advanceTime();

    expect(getLoadedColumnIds(server)).toEqual(["column-todo", "column-progress", "column-review"]);
  });

  it("requests a long column's second page only when its end is near", async () => {
    const { server } = await renderBoard({ issues: createIssues(200) });
    const getCursors = () => getColumnRequests(server).flatMap(({ query }) => query.cursor ?? []);
    expect(getCursors()).toEqual([]);

    fireEvent.scroll(getColumn("To do").UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2300 },
        contentSize: { width: 390, height: 3100 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime();

    expect(getCursors()).toEqual(["50"]);
  });

  it("shows new cards after a pull to refresh", async () => {
    const { data } = await renderBoard({ issues: createIssues(1) });
    data.issues.push(createIssue(2));

    await pullToRefresh("To do");

    expect(getCardKeys("To do").sort()).toEqual(["OPS-1", "OPS-2"]);
  });

  it("can be pulled to refresh in an empty column", async () => {
    const { data } = await renderBoard();
    data.issues.push(createIssue(1));

    await pullToRefresh("To do");

    expect(getCardKeys("To do")).toEqual(["OPS-1"]);
  });
});

describe("card order", () => {
  it("is by priority, then newest", async () => {
    await renderBoard({
      issues: [createIssue(1, { priority: "high" }), createIssue(2), createIssue(3)],
    });

    expect(getCardKeys("To do")).toEqual(["OPS-1", "OPS-3", "OPS-2"]);
  });

  it("is by last change in a done column", async () => {
    await renderBoard({
      issues: [
        createIssue(1, { columnId: "column-done", updatedAt: "2026-06-01T00:00:00.000Z" }),
        createIssue(2, { columnId: "column-done", priority: "highest" }),
      ],
    });

    await pressByRole("tab", /^Done/);

    expect(getCardKeys("Done")).toEqual(["OPS-1", "OPS-2"]);
  });
});

describe("filters", () => {
  async function filterByHighPriority() {
    await pressButton("Filter");
    await pressButton("High");
    await pressButton(/^Show/);
  }

  it("narrow the cards and the counts", async () => {
    await renderBoard({ issues: [createIssue(1, { priority: "high" }), createIssue(2)] });

    await filterByHighPriority();

    expect(getCardKeys("To do")).toEqual(["OPS-1"]);
    expect(getTabLabels()[0]).toBe("To do, 1 issue");
  });

  it("can be cleared from a column in which nothing matches", async () => {
    await renderBoard({ issues: createIssues(1) });
    await filterByHighPriority();

    fireEvent.press(getColumn("To do").getByRole("button", { name: "Clear filters" }));
    await advanceTime();

    expect(getCardKeys("To do")).toEqual(["OPS-1"]);
  });
});

describe("states", () => {
  it("shows a skeleton until the first page arrives", async () => {
    await renderBoard({}, ({ server }) =>
      server.on("GET /issues", () => createDeferredReply().promise),
    );

    expect(getColumn("To do").getByRole("progressbar")).toBeOnTheScreen();
  });

  it("names an empty column", async () => {
    await renderBoard();

    expect(getColumn("To do").getByText("No issues in this column")).toBeOnTheScreen();
  });

  it("shows an error when a column cannot be loaded", async () => {
    await renderBoard({}, ({ server }) =>
      server.on("GET /issues", () => httpError(500, "internal_error")),
    );
    await advanceTime(5000);

    expect(getColumn("To do").getByText("Couldn’t load this column")).toBeOnTheScreen();
  });

  it("keeps the cards and says so when a refresh fails", async () => {
    const { server } = await renderBoard({ issues: createIssues(1) });
    server.on("GET /issues", () => httpError(500, "internal_error"));

    await pullToRefresh("To do");
    await advanceTime(5000);

    expect(screen.getByText("Couldn’t refresh")).toBeOnTheScreen();
    expect(getCardKeys("To do")).toEqual(["OPS-1"]);
  });

  it("shows the cached cards and counts after a restart offline", async () => {
    const device = await renderBoard({ issues: createIssues(1) });
    device.server.isOffline = true;

    await restartApp(device);
    await openTab("Board");

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(getCardKeys("To do")).toEqual(["OPS-1"]);
    expect(getTabLabels()[0]).toBe("To do, 1 issue");
  });
});

describe("navigation", () => {
  it("opens a card's issue", async () => {
    await renderBoard({ issues: [createIssue(1, { isWatching: true })] });

    await pressButton(/^OPS-1,/);

    expect(screen.getByText("Following")).toBeOnTheScreen();
  });

  it("starts a new issue in the current column", async () => {
    await renderBoard();
    swipeToPage(2);
    await advanceTime();

    await pressButton("New issue");

    expect(screen.getByRole("button", { name: /^Status.*In review/ })).toBeOnTheScreen();
  });
});
