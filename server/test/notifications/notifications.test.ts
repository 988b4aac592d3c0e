import { afterAll, describe, expect, it } from "vitest";
import { createTestComment, listNotifications } from "../support/comments.js";
import { createTeamWithIssue, removeTestMember, type TestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

/** Gives `user` `count` notifications. `ids` lists them newest first. */
async function createTeamWithNotifications(count: number) {
  const team = await createTeamWithIssue(server);
  for (let index = 0; index < count; index++) await createTestComment(team.teammate, team.issue);
  const ids = (await listNotifications(team.user)).map(({ id }: { id: string }) => id);
  return { ...team, ids };
}

function markAllRead(user: TestUser, newestNotificationId: string) {
  return user.api.post("/notifications/read").send({ newestNotificationId });
}

describe("GET /notifications", () => {
  it("describes the actor, the issue and the comment", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const comment = await createTestComment(teammate, issue);
    const { id, username, displayName } = teammate;

    expect(await listNotifications(user)).toEqual([
      {
        id: expect.any(String),
        event: "commented",
        issueId: issue.id,
        issueKey: issue.key,
        issueTitle: issue.title,
        commentId: comment.id,
        actor: { id, username, displayName, avatarUrl: null },
        detail: null,
        readAt: null,
        createdAt: comment.createdAt,
      },
    ]);
  });

  it("lists the newest first, with the new status or due date as the detail", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const columnId = project.columns.done.id;
    for (const patch of [{ columnId }, { dueDate: "2027-03-01" }, { dueDate: null }]) {
      await teammate.api.patch(`/issues/${issue.id}`).send(patch).expect(200);
    }

    expect(await listNotifications(user)).toMatchObject([
      { event: "due_changed", detail: null },
      { event: "due_changed", detail: "2027-03-01" },
      { event: "status_changed", detail: "Done" },
    ]);
  });

  it("continues after the cursor", async () => {
    const { user, ids } = await createTeamWithNotifications(3);
    const { nextCursor } = (await user.api.get("/notifications?limit=2")).body;

    const { body } = await user.api.get(`/notifications?limit=2&cursor=${nextCursor}`);

    expect(body).toMatchObject({ items: [{ id: ids[2] }], nextCursor: null });
  });

  it("counts the unread notifications of all pages", async () => {
    const { user } = await createTeamWithNotifications(3);

    expect((await user.api.get("/notifications?limit=1")).body.unreadCount).toBe(3);
  });

  it("hides the notifications of a project that the caller has left", async () => {
    const { user, project } = await createTeamWithNotifications(1);
    await removeTestMember(server, project, user);

    await user.api.get("/notifications").expect({ items: [], nextCursor: null, unreadCount: 0 });
  });

  it("does not refer to a deleted comment", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(teammate, issue);
    await teammate.api.delete(`/comments/${id}`).expect(204);

    expect(await listNotifications(user)).toMatchObject([{ commentId: null }]);
  });
});

describe("read state", () => {
  it("marks one notification and returns the remaining count", async () => {
    const { user, ids } = await createTeamWithNotifications(2);

    await user.api.post(`/notifications/${ids[0]}/read`).expect(200, { unreadCount: 1 });

    expect(await listNotifications(user)).toMatchObject([
      { readAt: expect.any(String) },
      { readAt: null },
    ]);
  });

  it("marks all up to newestNotificationId and leaves later ones unread", async () => {
    const { user, ids } = await createTeamWithNotifications(3);

    await markAllRead(user, ids[1]).expect(200, { unreadCount: 1 });

    expect((await listNotifications(user))[0]).toMatchObject({ id: ids[0], readAt: null });
  });

  it("leaves other users' notifications unread", async () => {
    const { user: otherUser } = await createTeamWithNotifications(1);
    const { user, ids } = await createTeamWithNotifications(1);

    await markAllRead(user, ids[0]).expect(200);

    expect(await listNotifications(otherUser)).toMatchObject([{ readAt: null }]);
  });

  it.each(["teammate", "outsider"] as const)("returns 404 to the %s", async (role) => {
    const team = await createTeamWithNotifications(1);

    await team[role].api.post(`/notifications/${team.ids[0]}/read`).expect(404);
    await markAllRead(team[role], team.ids[0]).expect(404);
  });
});

describe("notification events", () => {
  it("sends notification:new to the recipient", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { events } = await connectTestSocket(server, user);

    await createTestComment(teammate, issue);

    const [{ id: notificationId }] = await listNotifications(user);
    await expect
      .poll(() => events)
      .toContainEqual({ name: "notification:new", payload: { notificationId, issueId: issue.id } });
  });

  it("sends notification:read to the user's other devices", async () => {
    const { user, ids } = await createTeamWithNotifications(1);
    const { events } = await connectTestSocket(server, user);

    await markAllRead(user, ids[0]).expect(200);

    await expect.poll(() => events).toEqual([{ name: "notification:read", payload: {} }]);
  });
});
