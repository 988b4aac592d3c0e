import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { notifications } from "../../src/database/schema/index.js";
import {
  buildMentionHtml,
  createTestComment,
  listNotifications,
  postComment,
} from "../support/comments.js";
import {
  createTeamWithIssue,
  buildNewIssue,
  createTestTeam,
  deactivateTestUser,
  removeTestMember,
  type TestUser,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

type Team = Awaited<ReturnType<typeof createTeamWithIssue>>;

/** In each, `teammate` is the actor and `user`, who watches the issue, is the recipient. */
const ACTIONS = {
  assigned: (team: Team) => updateIssue(team, { assigneeId: team.user.id }),
  status_changed: (team: Team) => updateIssue(team, { columnId: team.project.columns.done.id }),
  due_changed: (team: Team) => updateIssue(team, { dueDate: "2027-03-01" }),
  commented: ({ teammate, issue }: Team) => createTestComment(teammate, issue),
  mentioned: ({ user, teammate, issue }: Team) =>
    createTestComment(teammate, issue, { bodyHtml: buildMentionHtml(user) }),
};
const EVENTS = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];
const WATCHER_EVENTS = ["status_changed", "due_changed", "commented"] as const;

function updateIssue({ teammate, issue }: Team, patch: object) {
  return teammate.api.patch(`/issues/${issue.id}`).send(patch).expect(200);
}

function disableEvent(user: TestUser, event: string) {
  return user.api
    .patch("/notification-prefs")
    .send({ [event]: false })
    .expect(200);
}

/** Reads the table, because the API shows a former member nothing in either case. */
async function listStoredEvents(user: TestUser) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  return rows.map(({ event }) => event);
}

describe.each(EVENTS)("the event %s", (event) => {
  it("notifies its recipient", async () => {
    const team = await createTeamWithIssue(server);

    await ACTIONS[event](team);

    expect(await listStoredEvents(team.user)).toEqual([event]);
  });

  it("does not notify the actor", async () => {
    const team = await createTeamWithIssue(server);

    await ACTIONS[event]({ ...team, teammate: team.user });

    expect(await listStoredEvents(team.user)).toEqual([]);
  });

  it("does not notify a user who disabled it", async () => {
    const team = await createTeamWithIssue(server);
    await disableEvent(team.user, event);

    await ACTIONS[event](team);

    expect(await listStoredEvents(team.user)).not.toContain(event);
  });
});

describe.each(WATCHER_EVENTS)("the recipients of %s", (event) => {
  it("exclude a member who stopped watching", async () => {
    const team = await createTeamWithIssue(server);
    await team.user.api.delete(`/issues/${team.issue.id}/watch`).expect(204);

    await ACTIONS[event](team);

    expect(await listStoredEvents(team.user)).toEqual([]);
  });

  it("include an assignee who stopped watching", async () => {
    const team = await createTeamWithIssue(server);
    const { user, issue } = team;
    await user.api.patch(`/issues/${issue.id}`).send({ assigneeId: user.id }).expect(200);
    await user.api.delete(`/issues/${issue.id}/watch`).expect(204);

    await ACTIONS[event](team);

    expect(await listStoredEvents(user)).toEqual([event]);
  });
});

describe.each([...WATCHER_EVENTS, "mentioned"] as const)("former members and %s", (event) => {
  it("does not notify an assignee and watcher who was removed", async () => {
    const team = await createTeamWithIssue(server);
    const { user, project, issue } = team;
    await user.api.patch(`/issues/${issue.id}`).send({ assigneeId: user.id }).expect(200);
    await removeTestMember(server, project, user);

    await ACTIONS[event](team);

    expect(await listStoredEvents(user)).toEqual([]);
  });

  it("does not notify a deactivated watcher", async () => {
    const team = await createTeamWithIssue(server);
    await deactivateTestUser(server, team.user);

    await ACTIONS[event](team);

    expect(await listStoredEvents(team.user)).toEqual([]);
  });
});

describe("assignments", () => {
  it("notify the assignee of a new issue once, also when the create is repeated", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const newIssue = buildNewIssue(project, { assigneeId: teammate.id, dueDate: "2027-03-01" });

    await user.api.post("/issues").send(newIssue).expect(201);
    await user.api.post("/issues").send(newIssue).expect(200);

    expect(await listStoredEvents(teammate)).toEqual(["assigned"]);
  });

  it("give a watcher the assignee's name", async () => {
    const team = await createTeamWithIssue(server);

    await updateIssue(team, { assigneeId: team.teammate.id });

    expect(await listNotifications(team.user)).toMatchObject([
      { event: "assigned", detail: team.teammate.displayName },
    ]);
  });

  it("give the assignee no name", async () => {
    const team = await createTeamWithIssue(server);

    await updateIssue(team, { assigneeId: team.user.id });

    expect(await listNotifications(team.user)).toMatchObject([{ event: "assigned", detail: null }]);
  });
});

describe("one notification per action", () => {
  it("is commented for a mentioned watcher who disabled mentioned", async () => {
    const team = await createTeamWithIssue(server);
    await disableEvent(team.user, "mentioned");

    await ACTIONS.mentioned(team);

    expect(await listStoredEvents(team.user)).toEqual(["commented"]);
  });

  it("is assigned for an edit that also changes the status and the due date", async () => {
    const team = await createTeamWithIssue(server);
    const columnId = team.project.columns.done.id;

    await updateIssue(team, { assigneeId: team.user.id, columnId, dueDate: "2027-03-01" });

    expect(await listStoredEvents(team.user)).toEqual(["assigned"]);
  });

  it("holds for a repeated comment id", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(teammate, issue);

    await postComment(teammate, issue, { id }).expect(200);

    expect(await listStoredEvents(user)).toEqual(["commented"]);
  });
});

describe("actions that notify nobody", () => {
  it("include an edit that changes nothing", async () => {
    const team = await createTeamWithIssue(server);

    await updateIssue(team, { columnId: team.issue.columnId, dueDate: null, assigneeId: null });

    expect(await listStoredEvents(team.user)).toEqual([]);
  });

  it("include an edit of the title and the priority", async () => {
    const team = await createTeamWithIssue(server);

    await updateIssue(team, { title: "Another title", priority: "high" });

    expect(await listStoredEvents(team.user)).toEqual([]);
  });

  it("include an edit of a comment's text", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(teammate, issue);

    await teammate.api.patch(`/comments/${id}`).send({ bodyHtml: "<p>New</p>" }).expect(200);

    expect(await listStoredEvents(user)).toEqual(["commented"]);
  });
});
