import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { showToast } from "@/utils/toast";

import {
  createNotification,
  getUnreadBadge,
  signOut,
  submitSignInForm,
} from "../../support/accountScreens";
import { createIssue, createSession, dev } from "../../support/factories";
import { createDeferredReply } from "../../support/mockServer";
import { createTestDevice, launchApp, renderApp, restartApp } from "../../support/renderApp";
import { openTab, pressButton, typeText } from "../../support/userActions";

const ACCOUNT_TEXTS = [
  "Confidential title",
  "Confidential draft",
  "notification-1",
  "board-platform",
];

async function listStoredAccountTexts() {
  const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  return ACCOUNT_TEXTS.filter((text) => storage.includes(text));
}

/** Leaves a cached issue, a cached notification, a comment draft and a last board on the device. */
async function renderUsedAccount() {
  const device = await createTestDevice({
    issues: [createIssue(1, { title: "Confidential title" })],
  });
  device.data.notifications = [createNotification(1)];
  await AsyncStorage.setItem("settings", JSON.stringify({ lastBoardId: "board-platform" }));
  await launchApp(device);
  await pressButton(/^OPS-1\b/);
  typeText("Comment", "Confidential draft");
  await pressButton("Back");
  expect(await listStoredAccountTexts()).toEqual(ACCOUNT_TEXTS);
  return device;
}

it("stays signed in when the confirmation is cancelled", async () => {
  const { adapters } = await renderApp();
  await openTab("Settings");

  await pressButton("Sign out");
  await pressButton("Cancel");

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  expect(await adapters.tokenStorage.load()).not.toBeNull();
});

it("revokes the session, without waiting for the server", async () => {
  const { server } = await renderApp();
  server.on("POST /auth/logout", () => createDeferredReply().promise);

  await signOut();

  expect(server.getRequests("POST /auth/logout")[0].body).toEqual({ refreshToken: "refresh-1" });
  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

it("closes the socket", async () => {
  const { realtime } = await renderApp();
  expect(realtime.subscriberCount).toBe(1);

  await signOut();

  expect(realtime.subscriberCount).toBe(0);
});

it("closes a toast of the account", async () => {
  await renderApp();
  act(() => showToast({ message: "OPS-1 moved", action: { label: "Undo", onPress: () => {} } }));

  await signOut();

  expect(screen.queryByText("OPS-1 moved")).toBeNull();
});

it.each([
  ["online", false],
  ["offline", true],
])("erases the tokens, cache, drafts and images when %s", async (_name, isOffline) => {
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
  const clearMemoryCache = jest.spyOn(Image, "clearMemoryCache");
  const device = await renderUsedAccount();
  device.server.isOffline = isOffline;

  await signOut();
  await restartApp(device);

  expect(screen.getByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  expect(await device.adapters.tokenStorage.load()).toBeNull();
  expect(await listStoredAccountTexts()).toEqual([]);
  expect(clearDiskCache).toHaveBeenCalled();
  expect(clearMemoryCache).toHaveBeenCalled();
});

it("shows the next account nothing of the last while its own data loads", async () => {
  const { server } = await renderUsedAccount();
  await signOut();
  server.on("POST /auth/login", () => createSession(dev, "2"));
  server.on("GET .*", () => createDeferredReply().promise);

  await submitSignInForm("dev");

  expect(screen.getByRole("heading", { name: "My Issues" })).toBeOnTheScreen();
  expect(screen.queryByText(/Confidential/)).toBeNull();
  expect(getUnreadBadge()).toBe(0);
});

it("does not show the last account's draft to the next on the same issue", async () => {
  const { data, server } = await renderUsedAccount();
  await signOut();
  data.user = dev;
  data.issues[0].assigneeId = dev.id;
  server.on("POST /auth/login", () => createSession(dev, "2"));

  await submitSignInForm("dev");
  await pressButton(/^OPS-1\b/);

  expect(screen.getByLabelText("Comment")).toHaveTextContent("");
  expect(screen.queryByDisplayValue(/Confidential/)).toBeNull();
});
