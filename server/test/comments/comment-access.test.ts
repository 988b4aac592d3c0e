import { afterAll, describe, expect, it } from "vitest";
import { createTestComment } from "../support/comments.js";
import {
  createTeamWithIssue,
  createTestIssue,
  createTestProject,
  removeTestMember,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

describe("a member who was removed from the project", () => {
  it("gets 404 for their own comment", async () => {
    const { teammate, project, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(teammate, issue);
    await removeTestMember(server, project, teammate);

    await teammate.api.delete(`/comments/${id}`).expect(404);
  });

  it("receives no event of a comment on an issue that they watched", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const ownIssue = await createTestIssue(user, await createTestProject(server, [user]));
    const { events } = await connectTestSocket(server, user);
    await removeTestMember(server, project, user);

    await createTestComment(teammate, issue);
    // Events arrive in order, so this one shows that the first comment's were not sent.
    const ownComment = await createTestComment(user, ownIssue);

    await expect.poll(() => events).toMatchObject([{ payload: { commentId: ownComment.id } }]);
  });
});
