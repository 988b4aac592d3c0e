import { act, screen } from "@testing-library/react-native";

import { FakePushService } from "../../../dev/FakePushService";
import { createNotification, signOut, submitSignInForm } from "../../support/accountScreens";
import { createIssue, createSession } from "../../support/factories";
import { advanceTime, renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const BANNER_NAME = "New notification, Dev Kapoor mentioned you, OPS-1 Issue 1";

async function renderWithPush(options = {}) {
  const pushService = new FakePushService();
  return { pushService, ...(await renderApp({ ...options, adapters: { pushService } })) };
}

async function receivePush() {
  const device = await renderWithPush({ issues: [createIssue(1)] });
  device.data.notifications = [createNotification(1)];
  act(() => device.pushService.emit(createNotification(1)));
  expect(screen.getByRole("button", { name: BANNER_NAME })).toBeOnTheScreen();
  return device;
}

it("registers at sign-in", async () => {
  const { pushService, server } = await renderWithPush({ user: null });
  server.on("POST /auth/login", () => createSession());
  expect(pushService.isRegistered).toBe(false);

  await submitSignInForm("maya");

  expect(pushService.isRegistered).toBe(true);
});

it("unregisters at sign-out", async () => {
  const { pushService } = await renderWithPush();
  expect(pushService.isRegistered).toBe(true);

  await signOut();

  expect(pushService.isRegistered).toBe(false);
});

it("opens the issue and marks the notification read when the banner is pressed", async () => {
  const { data } = await receivePush();

  await pressButton(BANNER_NAME);

  expect(screen.getByRole("button", { name: "Title: Issue 1" })).toBeOnTheScreen();
  expect(data.notifications[0].readAt).not.toBeNull();
});

it("leaves the notification unread when the banner is dismissed", async () => {
  const { data } = await receivePush();

  await pressButton("Dismiss");

  expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull();
  expect(data.notifications[0].readAt).toBeNull();
});

it("closes the banner after a few seconds", async () => {
  await receivePush();

  await advanceTime(6000);

  expect(screen.queryByRole("button", { name: BANNER_NAME })).toBeNull();
});
