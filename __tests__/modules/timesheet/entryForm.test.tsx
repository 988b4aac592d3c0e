import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createDeferredReply, httpError, networkError } from "../../support/mockServer";
import { pickDate } from "../../support/nativeControls";
import { advanceTime } from "../../support/renderApp";
import { createTimeEntry, storeTimeEntry } from "../../support/timeEntryRoutes";
import { pressButton, pressByRole, typeText } from "../../support/userActions";
import { expectWeekTotal, ON_WEBSITE, renderTimesheet } from "./support";

const TODAY = "2027-01-14";

const saveEntry = () => pressButton("Save");

async function fillField(label, text) {
  typeText(label, text);
  await advanceTime(0);
}

async function startEntry(duration) {
  await pressButton("Add entry");
  await fillField("Duration", duration);
}

async function chooseDate(date) {
  await pressButton(/^Date,/);
  pickDate(date);
  await advanceTime();
}

describe("a new entry", () => {
  it("is stored with its project, date, duration and note", async () => {
    const { data } = await renderTimesheet();
    await startEntry("1,5");
    await pressButton(/^Project,/);
    await pressByRole("radio", "Website");
    await chooseDate(new Date(2027, 0, 12));
    await fillField("Note", " Code review ");

    await saveEntry();

    expect(data.timeEntries).toMatchObject([
      { ...ON_WEBSITE, date: "2027-01-12", minutes: 90, note: "Code review" },
    ]);
  });

  it("starts on the day whose bar was tapped", async () => {
    await renderTimesheet();

    await pressByRole("radio", /^Tuesday/);
    await pressButton("Add entry");

    expect(screen.getByRole("button", { name: "Date, Tue, Jan 12" })).toBeOnTheScreen();
  });

  it("starts on the project of the newest entry", async () => {
    await renderTimesheet([createTimeEntry(2, ON_WEBSITE), createTimeEntry(1)]);

    await pressButton("Add entry");

    expect(screen.getByRole("button", { name: "Project, Website" })).toBeOnTheScreen();
  });

  it("brings its week into view", async () => {
    await renderTimesheet();
    await startEntry("2");
    await chooseDate(new Date(2027, 0, 5));

    await saveEntry();

    expect(screen.getByRole("radio", { name: "Tuesday, Jan 5, 2 hours" })).toBeChecked();
  });

  it("stays listed when an older reply for its week arrives after it", async () => {
    const { server } = await renderTimesheet();
    const outdatedReply = createDeferredReply();
    server.on("GET /time-entries", () => outdatedReply.promise);
    await startEntry("2");
    await saveEntry();

    outdatedReply.resolve({ items: [] });
    await advanceTime();

    expectWeekTotal("2:00");
  });
});

describe("the duration", () => {
  beforeEach(() => renderTimesheet());

  it("is shown as understood before saving", async () => {
    await startEntry("1.5");

    expect(screen.getByText("1 hour 30 minutes")).toBeOnTheScreen();
  });

  it("can be set with a preset", async () => {
    await pressButton("Add entry");

    await pressButton("30 minutes");

    expect(screen.getByLabelText("Duration")).toHaveDisplayValue("0:30");
  });

  it("gets an inline error when it is invalid", async () => {
    await startEntry("1:75");

    await saveEntry();

    expect(screen.getByRole("alert")).toHaveTextContent("Minutes go up to 59.");
  });

  it("is typed on a keyboard that has a colon", async () => {
    await pressButton("Add entry");

    const expectedType = Platform.OS === "ios" ? "numbers-and-punctuation" : "visible-password";
    expect(screen.getByLabelText("Duration")).toHaveProp("keyboardType", expectedType);
  });
});

describe("the daily limit", () => {
  it("is checked on the device, and the error says what is left", async () => {
    const { server } = await renderTimesheet([createTimeEntry(1, { date: TODAY, minutes: 90 })]);
    await startEntry("23h");

    await saveEntry();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Only 22:30 is left on Thu, Jan 14/);
    expect(server.getRequests("POST /time-entries")).toEqual([]);
  });

  it("keeps the form when the server refuses, as after another device's 13 hours", async () => {
    const { server } = await renderTimesheet();
    server.on("POST /time-entries", () =>
      httpError(400, "daily_limit_exceeded", { remainingMinutes: 660 }),
    );
    await startEntry("13");

    await saveEntry();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Only 11:00 is left/);
    expect(screen.getByLabelText("Duration")).toHaveDisplayValue("13");
  });

  it("does not count the entry that is being edited", async () => {
    await renderTimesheet([createTimeEntry(1, { minutes: 1200 })]);
    await pressButton("Operations, 20 hours");
    await fillField("Duration", "24:00");

    await saveEntry();

    expectWeekTotal("24:00");
  });
});

describe("a retry after a lost response", () => {
  async function loseFirstResponse(duration) {
    const { server, data } = await renderTimesheet();
    server.on("POST /time-entries", ({ body }) => {
      const isFirstAttempt = data.timeEntries.length === 0;
      const entry = storeTimeEntry(data, body);
      return isFirstAttempt ? networkError() : entry;
    });
    await startEntry(duration);
    await saveEntry();
    return data;
  }

  it("follows an error in the form", async () => {
    await loseFirstResponse("13");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Can’t reach the server/);
  });

  it("stores one entry", async () => {
    const data = await loseFirstResponse("13");

    await saveEntry();

    expect(data.timeEntries).toHaveLength(1);
    expectWeekTotal("13:00");
  });

  it("stores what was edited in between", async () => {
    const data = await loseFirstResponse("13");
    await fillField("Duration", "12");
    await fillField("Note", "Release");

    await saveEntry();

    expect(data.timeEntries).toMatchObject([{ minutes: 720, note: "Release" }]);
  });
});

describe("closing the form", () => {
  beforeEach(() => renderTimesheet());

  it("asks nothing when nothing was entered", async () => {
    await pressButton("Add entry");

    await pressButton("Close");

    expect(screen.getByText("No time logged this week")).toBeOnTheScreen();
  });

  it("keeps typed text when the user declines to discard it", async () => {
    await pressButton("Add entry");
    await fillField("Note", "Planning");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Planning");
  });

  it("discards typed text when the user confirms", async () => {
    await startEntry("2");

    await pressButton("Close");
    await pressButton("Discard");

    expectWeekTotal("0:00");
  });
});

it("edits an entry of a project that the user has left", async () => {
  const entry = createTimeEntry(1, { projectId: "project-old", projectName: "Legacy" });
  const { data } = await renderTimesheet([entry]);
  await pressButton("Legacy, 1 hour");
  expect(screen.getByRole("button", { name: "Project, Legacy" })).toBeOnTheScreen();
  await fillField("Duration", "2");

  await saveEntry();

  expect(data.timeEntries).toMatchObject([{ projectId: "project-old", minutes: 120 }]);
});
