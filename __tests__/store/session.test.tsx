import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { createIssue, createSession, maya, operations } from "../support/factories";
import { getListedKeys } from "../support/issueList";
import { httpError, networkError } from "../support/mockServer";
import { advanceTime, renderApp, restartApp } from "../support/renderApp";

/** Signs in and caches a list. From then on the server accepts only the second access token. */
async function expireAccessToken(refreshReply) {
  const device = await renderApp({ issues: [createIssue(1)] });
  const replies = {
    "GET /me": maya,
    "GET /projects": { items: [operations] },
    "GET /issues": { items: [createIssue(1), createIssue(2)], nextCursor: null },
  };
  for (const [route, reply] of Object.entries(replies)) {
    device.server.on(route, ({ headers }) =>
      headers.Authorization === "Bearer access-2" ? reply : httpError(401, "unauthorized"),
    );
  }
  device.server.on("POST /auth/refresh", () => refreshReply);
  return device;
}

it("shares one refresh among the requests that meet an expired token", async () => {
  const device = await expireAccessToken(createSession(maya, "2"));

  await restartApp(device);

  expect(device.server.getRequests("POST /auth/refresh")).toHaveLength(1);
  expect(getListedKeys()).toEqual(["OPS-1", "OPS-2"]);
});

it("stores the refreshed tokens", async () => {
  const device = await expireAccessToken(createSession(maya, "2"));

  await restartApp(device);

  expect(JSON.parse(await device.adapters.tokenStorage.load()).refreshToken).toBe("refresh-2");
});

it("keeps the session and the cached list while the refresh times out, then gives 503, then succeeds", async () => {
  const device = await expireAccessToken(networkError());
  const retryWith = async (reply) => {
    device.server.on("POST /auth/refresh", () => reply);
    act(() => device.realtime.connect());
    await advanceTime(5000);
  };

  await restartApp(device);
  expect(getListedKeys()).toEqual(["OPS-1"]);
  await retryWith(httpError(503, "service_unavailable"));
  expect(getListedKeys()).toEqual(["OPS-1"]);
  await retryWith(createSession(maya, "2"));
  expect(getListedKeys()).toEqual(["OPS-1", "OPS-2"]);
});

it("returns to Sign-in with my email when the refresh is rejected", async () => {
  const device = await expireAccessToken(httpError(401, "unauthorized"));

  await restartApp(device);

  expect(screen.getByLabelText("Email or username")).toHaveDisplayValue(maya.email);
});

it("erases the tokens when the refresh is rejected", async () => {
  const device = await expireAccessToken(httpError(401, "unauthorized"));

  await restartApp(device);

  expect(await device.adapters.tokenStorage.load()).toBeNull();
});

it("retries a failed read once", async () => {
  const device = await renderApp();
  device.server.on("GET /projects", () => httpError(500, "internal_error"));
  device.server.requests.length = 0;

  await restartApp(device);
  await advanceTime(10_000);

  expect(device.server.getRequests("GET /projects")).toHaveLength(2);
});

it.each(["settings", `account:${maya.id}:myIssues`])(
  "restores the session when the stored %s cannot be parsed",
  async (storageKey) => {
    await AsyncStorage.setItem(storageKey, '{"truncated":');

    await renderApp({ issues: [createIssue(1)] });

    expect(getListedKeys()).toEqual(["OPS-1"]);
  },
);
