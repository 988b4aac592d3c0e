import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { createTestComment, createTestTeamWithIssue, listComments } from "../support/comments.js";
import { createTestIssue, createTestProject, removeTestMember } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

const { user, outsider, issue } = await createTestTeamWithIssue(server);
const comment = await createTestComment(user, issue);

describe("a member of another project", () => {
  it.each([
    ["get", "/issues/{issueId}/comments"],
    ["post", "/issues/{issueId}/comments"],
    ["get", "/comments/{commentId}"],
    ["patch", "/comments/{commentId}"],
    ["delete", "/comments/{commentId}"],
    ["put", "/comments/{commentId}/reactions/👍"],
    ["delete", "/comments/{commentId}/reactions/👍"],
  ] as const)("gets 404 from %s %s", async (method, template) => {
    const path = template.replace("{issueId}", issue.id).replace("{commentId}", comment.id);

    await outsider.api[method](encodeURI(path))
      .send({ id: randomUUID(), bodyHtml: "<p>Hello</p>" })
      .expect(404);

    expect(await listComments(user, issue)).toEqual([comment]);
  });
});

describe("a member who was removed from the project", () => {
  it("gets 404 for their own comment", async () => {
    const { teammate, project, issue } = await createTestTeamWithIssue(server);
    const { id } = await createTestComment(teammate, issue);
    await removeTestMember(server, project, teammate);

    await teammate.api.delete(`/comments/${id}`).expect(404);
  });

  it("receives no event of a comment on an issue that they watched", async () => {
    const { user, teammate, project, issue } = await createTestTeamWithIssue(server);
    const ownIssue = await createTestIssue(user, await createTestProject(server, [user]));
    const { events } = await connectTestSocket(server, user);
    await removeTestMember(server, project, user);

    await createTestComment(teammate, issue);
    // Events arrive in order, so this one shows that the first comment's were not sent.
    const ownComment = await createTestComment(user, ownIssue);

    await expect.poll(() => events).toMatchObject([{ payload: { commentId: ownComment.id } }]);
  });
});
