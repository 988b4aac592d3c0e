import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import {
  createTeamWithIssue,
  createTestIssue,
  createTestProject,
  createTestUser,
  removeTestMember,
  type TestUser,
} from "../support/factories.js";
import { patchIssue } from "../support/issues.js";
import { runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

function buildEvent(name: string, { id, projectId }: { id: string; projectId: string }) {
  return { name, payload: { issueId: id, projectId } };
}

/** Returns a function that gives the events so far. It waits for a marker event, so none is missed. */
async function recordEvents(user: TestUser) {
  const { events } = await connectTestSocket(server, user);
  return async () => {
    const markerIssue = await createTestIssue(user, await createTestProject(server, [user]));
    await expect.poll(() => events.at(-1)).toEqual(buildEvent("issue:updated", markerIssue));
    return events.slice(0, -1);
  };
}

describe("issue events", () => {
  it("sends issue:updated for a new issue", async () => {
    const { user, teammate, project } = await createTeamWithIssue(server);
    const getEvents = await recordEvents(teammate);

    const newIssue = await createTestIssue(user, project);

    expect(await getEvents()).toEqual([buildEvent("issue:updated", newIssue)]);
  });

  it("sends issue:updated to the editor's own devices", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const getEvents = await recordEvents(user);

    await patchIssue(user, issue, { priority: "high" });

    expect(await getEvents()).toEqual([buildEvent("issue:updated", issue)]);
  });

  it("sends only board:moved when the column changes", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const getEvents = await recordEvents(teammate);

    await patchIssue(user, issue, { columnId: project.columns.done.id });

    expect(await getEvents()).toEqual([buildEvent("board:moved", issue)]);
  });

  it("sends issue:updated for the old and the new parent", async () => {
    const { user, teammate, project, issue: oldParent } = await createTeamWithIssue(server);
    const newParent = await createTestIssue(user, project);
    const subIssue = await createTestIssue(user, project, { parentId: oldParent.id });
    const getEvents = await recordEvents(teammate);

    await patchIssue(user, subIssue, { parentId: newParent.id });

    const expectedEvents = [subIssue, oldParent, newParent].map((issue) =>
      buildEvent("issue:updated", issue),
    );
    expect(new Set(await getEvents())).toEqual(new Set(expectedEvents));
  });

  it("sends issue:updated for each end of a link to the members of that end", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const privateIssue = await createTestIssue(user, await createTestProject(server, [user]));
    const getEvents = await recordEvents(teammate);

    await user.api
      .post(`/issues/${privateIssue.id}/links`)
      .send({ id: randomUUID(), toIssueId: issue.id, relation: "blocks" });

    expect(await getEvents()).toEqual([buildEvent("issue:updated", issue)]);
  });

  it.each([
    ["changes nothing", { priority: "medium" }],
    ["is rejected", { priority: "high", typeId: randomUUID() }],
  ])("sends nothing for a patch that %s", async (_outcome, patch) => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const getEvents = await recordEvents(teammate);

    await patchIssue(user, issue, patch);

    expect(await getEvents()).toEqual([]);
  });

  it("reaches every member of a project that is too large for one message", async () => {
    const user = await createTestUser(server);
    const members = await runConcurrently(200, () => createTestUser(server, { orgId: user.orgId }));
    const project = await createTestProject(server, [user, ...members]);
    const sockets = await Promise.all(members.map((member) => connectTestSocket(server, member)));

    await createTestIssue(user, project);

    await expect.poll(() => sockets.filter(({ events }) => events.length === 1).length).toBe(200);
  });

  it("sends nothing to a member of another project", async () => {
    const { user, outsider, issue } = await createTeamWithIssue(server);
    const getEvents = await recordEvents(outsider);

    await patchIssue(user, issue, { priority: "high" });

    expect(await getEvents()).toEqual([]);
  });

  it("sends nothing to an assignee who was removed while connected", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    await patchIssue(user, issue, { assigneeId: teammate.id });
    const getEvents = await recordEvents(teammate);
    await removeTestMember(server, project, teammate);

    await patchIssue(user, issue, { columnId: project.columns.done.id });

    expect(await getEvents()).toEqual([]);
  });
});
