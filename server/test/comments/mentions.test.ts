import { afterAll, describe, expect, it } from "vitest";
import {
  buildMentionHtml,
  createTestComment,
  listComments,
  listNotifications,
  postComment,
} from "../support/comments.js";
import {
  createTeamWithIssue,
  createTestIssue,
  createTestProject,
  createTestUser,
  removeTestMember,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("mentions", () => {
  it("notify the mentioned member, who does not watch the issue", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);

    const comment = await createTestComment(user, issue, { bodyHtml: buildMentionHtml(teammate) });

    expect(await listNotifications(teammate)).toMatchObject([
      { event: "mentioned", commentId: comment.id },
    ]);
  });

  it("do not notify an author who mentions themselves", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    await createTestComment(user, issue, { bodyHtml: buildMentionHtml(user) });

    expect(await listNotifications(user)).toEqual([]);
  });

  it("notify only the picked one of two members who share a name", async () => {
    const author = await createTestUser(server);
    const overrides = { orgId: author.orgId, displayName: "Sam O'Neil" };
    const pickedUser = await createTestUser(server, overrides);
    const otherUser = await createTestUser(server, overrides);
    const project = await createTestProject(server, [author, pickedUser, otherUser]);
    const issue = await createTestIssue(author, project);

    await createTestComment(author, issue, { bodyHtml: buildMentionHtml(pickedUser) });

    expect(await listNotifications(pickedUser)).toHaveLength(1);
    expect(await listNotifications(otherUser)).toEqual([]);
  });

  it("are not made by a typed email address or username", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const bodyHtml = `<p>${teammate.email} @${teammate.username}</p>`;

    await createTestComment(user, issue, { bodyHtml });

    expect(await listNotifications(teammate)).toEqual([]);
  });

  it("return 404 for a user outside the project", async () => {
    const { user, outsider, issue } = await createTeamWithIssue(server);

    await postComment(user, issue, { bodyHtml: buildMentionHtml(outsider) }).expect(404);

    expect(await listComments(user, issue)).toEqual([]);
  });

  it("can name a former member", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    await removeTestMember(server, project, teammate);
    const bodyHtml = buildMentionHtml(teammate);

    expect(await createTestComment(user, issue, { bodyHtml })).toMatchObject({ bodyHtml });
  });
});

describe("mentions in an edit", () => {
  it("notify a newly mentioned member", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(user, issue);

    await user.api.patch(`/comments/${id}`).send({ bodyHtml: buildMentionHtml(teammate) });

    expect(await listNotifications(teammate)).toMatchObject([{ event: "mentioned" }]);
  });

  it("do not notify a member who was already mentioned", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const bodyHtml = buildMentionHtml(teammate);
    const { id } = await createTestComment(user, issue, { bodyHtml });

    await user.api
      .patch(`/comments/${id}`)
      .send({ bodyHtml: `${bodyHtml}<p>Thanks</p>` })
      .expect(200);

    expect(await listNotifications(teammate)).toHaveLength(1);
  });
});
