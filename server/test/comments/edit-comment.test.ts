import { afterAll, describe, expect, it } from "vitest";
import { createTestComment, createTestTeamWithComment, listComments } from "../support/comments.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

describe("PATCH /comments/{id}", () => {
  it("replaces the body and sets editedAt", async () => {
    const { user, path } = await createTestTeamWithComment(server);

    const { body } = await user.api.patch(path).send({ bodyHtml: "<p>New</p>" }).expect(200);

    expect(body).toMatchObject({ bodyHtml: "<p>New</p>", editedAt: expect.any(String) });
  });

  it("does not set editedAt when nothing changes", async () => {
    const { user, comment, path } = await createTestTeamWithComment(server);

    await user.api.patch(path).send({ bodyHtml: comment.bodyHtml }).expect(200, comment);
  });

  it("rejects an empty body", async () => {
    const { user, path } = await createTestTeamWithComment(server);

    await user.api.patch(path).send({ bodyHtml: "" }).expect(400);
  });

  it("returns 403 to a member who is not the author", async () => {
    const { teammate, path } = await createTestTeamWithComment(server);

    await teammate.api.patch(path).send({ bodyHtml: "<p>New</p>" }).expect(403);
  });

  it("returns 404 for a placeholder", async () => {
    const { user, issue, comment, path } = await createTestTeamWithComment(server);
    await createTestComment(user, issue, { parentCommentId: comment.id });
    await user.api.delete(path).expect(204);

    await user.api.patch(path).send({ bodyHtml: "<p>New</p>" }).expect(404);
  });

  it("sends comment:updated", async () => {
    const { user, teammate, issue, comment, path } = await createTestTeamWithComment(server);
    const { events } = await connectTestSocket(server, teammate);

    await user.api.patch(path).send({ bodyHtml: "<p>New</p>" }).expect(200);

    await expect
      .poll(() => events)
      .toEqual([
        { name: "comment:updated", payload: { issueId: issue.id, commentId: comment.id } },
      ]);
  });
});

describe("DELETE /comments/{id}", () => {
  it("removes a comment without replies", async () => {
    const { user, issue, path } = await createTestTeamWithComment(server);

    await user.api.delete(path).expect(204);

    await user.api.get(path).expect(404);
    expect(await listComments(user, issue)).toEqual([]);
  });

  it("leaves a placeholder without text or reactions for a comment with replies", async () => {
    const { user, teammate, issue, comment, path } = await createTestTeamWithComment(server);
    await createTestComment(teammate, issue, { parentCommentId: comment.id });
    await teammate.api.put(encodeURI(`${path}/reactions/👍`)).expect(200);

    await user.api.delete(path).expect(204);

    const { body } = await teammate.api.get(path).expect(200);
    expect(body).toMatchObject({ deleted: true, bodyHtml: "", reactions: [] });
  });

  it("removes the placeholder with its last reply", async () => {
    const { user, issue, comment, path } = await createTestTeamWithComment(server);
    const reply = await createTestComment(user, issue, { parentCommentId: comment.id });
    await user.api.delete(path).expect(204);

    await user.api.delete(`/comments/${reply.id}`).expect(204);

    expect(await listComments(user, issue)).toEqual([]);
  });

  it("sends comment:updated for a reply and for its parent", async () => {
    const { user, teammate, issue, comment } = await createTestTeamWithComment(server);
    const reply = await createTestComment(user, issue, { parentCommentId: comment.id });
    const { events } = await connectTestSocket(server, teammate);

    await user.api.delete(`/comments/${reply.id}`).expect(204);

    await expect
      .poll(() => events)
      .toMatchObject([
        { name: "comment:updated", payload: { commentId: reply.id } },
        { name: "comment:updated", payload: { commentId: comment.id } },
      ]);
  });

  it("succeeds when it is repeated", async () => {
    const { user, path } = await createTestTeamWithComment(server);
    await user.api.delete(path).expect(204);

    await user.api.delete(path).expect(204);
  });

  it("returns 403 to a member who is not the author", async () => {
    const { teammate, path } = await createTestTeamWithComment(server);

    await teammate.api.delete(path).expect(403);
  });
});
