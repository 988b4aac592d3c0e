import { act } from "@testing-library/react-native";

import { serializeAppData, signOut, submitSignInForm } from "../support/accountScreens";
import { createIssue, createSession, dev } from "../support/factories";
import { runRowAction } from "../support/issueList";
import { createDeferredReply, httpError } from "../support/mockServer";
import { advanceTime, renderApp } from "../support/renderApp";

/** Signs in as Maya, and leaves a refetch of OPS-1 running until `reply` is resolved. */
async function startSlowRefetch() {
  const device = await renderApp({ issues: [createIssue(1)] });
  const reply = createDeferredReply();
  device.server.on("GET /issues/issue-1", () => reply.promise);
  const payload = { issueId: "issue-1", projectId: "project-ops" };
  act(() => device.realtime.emit({ name: "issue:updated", payload }));
  await advanceTime(0);
  return { ...device, reply };
}

async function switchToDev({ data, server }) {
  await signOut();
  data.user = dev;
  server.on("POST /auth/login", () => createSession(dev, "2"));
  await submitSignInForm("dev");
  server.requests.length = 0;
}

it("does not send the last account's queued edit as the next account", async () => {
  const device = await startSlowRefetch();
  await runRowAction("OPS-1", "Done");
  await switchToDev(device);

  device.reply.resolve(createIssue(1));
  await advanceTime();

  expect(device.server.getRequests("PATCH /issues/:id")).toHaveLength(0);
});

it("does not repeat the last account's refused request as the next account", async () => {
  const device = await startSlowRefetch();
  await switchToDev(device);

  device.reply.resolve(httpError(401, "unauthorized"));
  await advanceTime();

  expect(device.server.getRequests("GET /issues/issue-1")).toHaveLength(0);
});

it("does not cache the last account's reply for the next account", async () => {
  const device = await startSlowRefetch();
  await switchToDev(device);

  device.reply.resolve(createIssue(1, { title: "Confidential title", assigneeId: dev.id }));
  await advanceTime();

  expect(await serializeAppData(device)).not.toContain("Confidential title");
});
