import { screen } from "@testing-library/react-native";

import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp, restartApp } from "../../support/renderApp";
import { openTab, pressButton, pressByRole } from "../../support/userActions";

const PATCH_ROUTE = "PATCH /notification-prefs";

const getToggle = (name) => screen.getByRole("switch", { name });

async function openSettings() {
  const device = await renderApp();
  await openTab("Settings");
  return device;
}

it("shows the user's name and email", async () => {
  await openSettings();

  expect(screen.getByText("Maya Okafor")).toBeOnTheScreen();
  expect(screen.getByText("maya@example.com")).toBeOnTheScreen();
});

it.each([
  ["Assignments", "assigned"],
  ["Status changes", "status_changed"],
  ["Comments", "commented"],
  ["Mentions", "mentioned"],
  ["Due date changes", "due_changed"],
])("switches %s off at once and sends only %s", async (label, event) => {
  const { server } = await openSettings();
  server.on(PATCH_ROUTE, () => createDeferredReply().promise);

  await pressByRole("switch", label);

  expect(getToggle(label)).not.toBeChecked();
  expect(server.getRequests(PATCH_ROUTE).map(({ body }) => body)).toEqual([{ [event]: false }]);
});

it("rolls back only the refused one of two overlapping changes", async () => {
  const { data, server } = await openSettings();
  const firstReply = createDeferredReply();
  const replies = [firstReply.promise, { ...data.notificationPrefs, mentioned: false }];
  server.on(PATCH_ROUTE, () => replies.shift());

  await pressByRole("switch", "Comments");
  await pressByRole("switch", "Mentions");
  firstReply.resolve(httpError(500, "internal_error"));
  await advanceTime();

  expect(getToggle("Comments")).toBeChecked();
  expect(getToggle("Mentions")).not.toBeChecked();
  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
});

it("shows the saved choices, disabled, after an offline restart", async () => {
  const device = await openSettings();
  await pressByRole("switch", "Comments");
  device.server.isOffline = true;

  await restartApp(device);
  await openTab("Settings");

  expect(getToggle("Comments")).not.toBeChecked();
  expect(getToggle("Comments")).toBeDisabled();
  expect(getToggle("Haptics")).toBeEnabled();
});

it("loads the choices on Retry after an error", async () => {
  const { data, server } = await renderApp();
  server.on("GET /notification-prefs", () => httpError(400, "validation_failed"));
  await openTab("Settings");
  server.on("GET /notification-prefs", () => data.notificationPrefs);

  await pressButton("Retry");

  expect(getToggle("Comments")).toBeChecked();
});
