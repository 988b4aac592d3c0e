import { screen, within } from "@testing-library/react-native";

import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { createTimeEntry } from "../../support/timeEntryRoutes";
import { openTab, pressButton, pullToRefresh } from "../../support/userActions";
import { expectWeekTotal, ON_WEBSITE, renderTimesheet } from "./support";

const createEntries = () => [
  createTimeEntry(1, { minutes: 90 }),
  createTimeEntry(2, { ...ON_WEBSITE, minutes: 45 }),
  createTimeEntry(3, { date: "2027-01-14", minutes: 30 }),
  createTimeEntry(4, { date: "2027-01-10", minutes: 300 }),
];

describe("totals", () => {
  beforeEach(() => renderTimesheet(createEntries()));

  it("sums Monday to Sunday", () => expectWeekTotal("2:45"));

  it("sums each day", () => {
    expect(screen.getByRole("radio", { name: /^Monday/ })).toHaveTextContent("2:15Mon");
  });

  it("sums each project", () => {
    expect(screen.getByLabelText(/^Operations total/)).toHaveTextContent("Operations2:00");
  });

  it("groups the entries by day, latest first", () => {
    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

    expect(headings).toEqual(["Timesheet", "Today", "Monday, Jan 11"]);
  });
});

describe("the week selector", () => {
  it("shows the previous week", async () => {
    await renderTimesheet(createEntries());

    await pressButton("Previous week");

    expect(screen.getByText("Jan 4 – 10")).toBeOnTheScreen();
    expectWeekTotal("5:00");
  });

  it("returns to today from any week", async () => {
    await renderTimesheet();
    await pressButton("Next week");
    await pressButton("Next week");

    await pressButton(/Back to this week$/);

    expect(screen.getByRole("radio", { name: /^Thursday, Jan 14/ })).toBeChecked();
  });

  it("moves on to the new day at midnight", async () => {
    await renderTimesheet();

    await advanceTime(12 * 3_600_000);

    expect(screen.getByRole("radio", { name: /^Friday, Jan 15/ })).toBeChecked();
  });
});

describe("states", () => {
  it("shows a skeleton until the week arrives", async () => {
    await renderTimesheet([], ({ server }) =>
      server.on("GET /time-entries", () => createDeferredReply().promise),
    );

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("says that a week is empty", async () => {
    await renderTimesheet();

    expect(screen.getByText("No time logged this week")).toBeOnTheScreen();
  });

  it("shows an error when the week cannot be loaded", async () => {
    await renderTimesheet([], ({ server }) =>
      server.on("GET /time-entries", () => httpError(500, "internal_error")),
    );
    await advanceTime(5000);

    expect(screen.getByText("Couldn’t load this week")).toBeOnTheScreen();
  });

  it("shows another device's entry after a pull to refresh", async () => {
    const { data } = await renderTimesheet(createEntries());
    data.timeEntries.push(createTimeEntry(5));

    await pullToRefresh(within(screen.getByTestId("entry-list")));

    expectWeekTotal("3:45");
  });

  it("shows a note's markup as typed", async () => {
    await renderTimesheet([createTimeEntry(1, { note: "<b>x</b> & <script>" })]);

    expect(screen.getByText("<b>x</b> & <script>")).toBeOnTheScreen();
  });

  it("says why a user without projects cannot add an entry", async () => {
    await renderTimesheet([], ({ data }) => (data.projects = []));

    await pressButton("Add entry");

    expect(screen.getByText(/^You need to be in a project/)).toBeOnTheScreen();
  });
});

describe("after a restart offline", () => {
  beforeEach(async () => {
    const device = await renderTimesheet(createEntries());
    device.server.isOffline = true;
    await restartApp(device);
    await openTab("Timesheet");
  });

  it("shows the cached week", () => {
    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expectWeekTotal("2:45");
  });

  it("gives the reason in place of the form", async () => {
    await pressButton("Add entry");

    expect(screen.getByText(/^You’re offline\. You can make changes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Duration")).toBeNull();
  });
});
