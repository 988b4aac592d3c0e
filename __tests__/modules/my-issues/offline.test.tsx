import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { createIssue } from "../../support/factories";
import { getListedKeys, runRowAction, typeSearch } from "../../support/issueList";
import { createDeferredReply } from "../../support/mockServer";
import {
  advanceTime,
  createTestDevice,
  launchApp,
  renderApp,
  restartApp,
} from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const createIssues = () => [
  createIssue(1, { title: "Straße" }),
  createIssue(2, { priority: "high" }),
];

async function restartOffline() {
  const device = await renderApp({ issues: createIssues() });
  device.server.isOffline = true;
  await restartApp(device);
  return device;
}

it("shows the cached list on a cold start before any reply", async () => {
  const device = await renderApp({ issues: createIssues() });
  device.server.on("GET .*", () => createDeferredReply().promise);

  await restartApp(device);

  expect(getListedKeys()).toEqual(["OPS-1", "OPS-2"]);
});

it("caches a confirmed edit", async () => {
  const device = await renderApp({ issues: createIssues() });
  await runRowAction("OPS-1", "Done");
  device.server.isOffline = true;

  await restartApp(device);

  expect(getListedKeys()).toEqual(["OPS-2"]);
});

it("says in the banner when the list was last updated", async () => {
  jest.setSystemTime(new Date(2027, 0, 11, 9, 12));

  await restartOffline();

  expect(screen.getByText("Last updated 9:12")).toBeOnTheScreen();
});

it("searches the cached list", async () => {
  await restartOffline();

  await typeSearch("STRASSE");

  expect(getListedKeys()).toEqual(["OPS-1"]);
});

it("filters the cached list", async () => {
  await restartOffline();

  await pressButton("Filter");
  await pressButton("High");
  await pressButton("Show 1 issue");

  expect(getListedKeys()).toEqual(["OPS-2"]);
});

it("refuses an edit and says why", async () => {
  const { server } = await restartOffline();

  await runRowAction("OPS-1", "Done");

  expect(screen.getByText(/^You’re offline\./)).toBeOnTheScreen();
  expect(server.getRequests("PATCH /issues/:id")).toEqual([]);
});

it("recovers by itself when the server is reachable again", async () => {
  const { server, data } = await restartOffline();
  data.issues.push(createIssue(3));

  server.isOffline = false;
  await advanceTime(5000);

  expect(screen.queryByText("Offline")).toBeNull();
  expect(getListedKeys()).toContain("OPS-3");
});

it("says that it is offline when nothing is cached", async () => {
  const device = await createTestDevice();
  device.server.isOffline = true;

  await launchApp(device);

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

it("keeps nothing of a project that I was removed from", async () => {
  const { data, realtime } = await renderApp({ issues: createIssues() });
  await advanceTime(10_000);
  Object.assign(data, { projects: [], issues: [] });

  act(() => realtime.connect());
  await advanceTime(5000);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain("OPS-1");
});

it("keeps nothing of a project that I was removed from while the app was closed", async () => {
  const device = await renderApp({ issues: createIssues() });
  await advanceTime(10_000);
  Object.assign(device.data, { projects: [], issues: [] });

  await restartApp(device);
  await advanceTime(5000);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain("OPS-1");
});
