import { screen } from "@testing-library/react-native";

import { createSession } from "../../support/factories";
import { httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { openTab, pressButton, typeText } from "../../support/userActions";
import { renderTimesheet } from "./support";

async function typeEntry() {
  const device = await renderTimesheet();
  await pressButton("Add entry");
  typeText("Duration", "1:30");
  typeText("Note", "Code review");
  await advanceTime(0);
  return device;
}

async function reopenTimesheet(device) {
  await restartApp(device);
  await openTab("Timesheet");
  await advanceTime();
}

it("restores a typed entry after an expired session", async () => {
  const { server } = await typeEntry();
  server.on("POST /time-entries", () => httpError(401, "unauthorized"));
  server.on("POST /auth/refresh", () => httpError(401, "unauthorized"));
  server.on("POST /auth/login", () => createSession());
  await pressButton("Save");

  typeText("Password", "correct horse");
  await pressButton("Sign in");
  await advanceTime();

  expect(screen.getByLabelText("Duration")).toHaveDisplayValue("1:30");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Code review");
});

it("asks before discarding a restored entry", async () => {
  await reopenTimesheet(await typeEntry());

  await pressButton("Close");

  expect(screen.getByText("Discard this entry?")).toBeOnTheScreen();
});

it("does not restore an entry that was saved", async () => {
  const device = await typeEntry();
  await pressButton("Save");
  await advanceTime();

  await reopenTimesheet(device);

  expect(screen.queryByLabelText("Duration")).toBeNull();
});

it("starts the next entry empty after a save", async () => {
  await typeEntry();
  await pressButton("Save");
  await advanceTime();

  await pressButton("Add entry");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});
