import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { LIMITS, MAX_HTML_DEPTH } from "../../src/limits.js";
import { createTestAttachment } from "../support/attachments.js";
import { createTestComment, listComments, postComment } from "../support/comments.js";
import { createTeamWithIssue, createTestIssue } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

describe("POST /issues/{id}/comments", () => {
  it("returns the new comment", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const id = randomUUID();

    expect(await createTestComment(user, issue, { id, bodyHtml: "<p>Hello</p>" })).toEqual({
      id,
      issueId: issue.id,
      parentCommentId: null,
      authorId: user.id,
      bodyHtml: "<p>Hello</p>",
      editedAt: null,
      deleted: false,
      createdAt: expect.any(String),
      attachments: [],
      reactions: [],
    });
  });

  it("sanitises the body", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const bodyHtml = '<p onclick="run()">Hello<script>run()</script></p>';

    expect((await createTestComment(user, issue, { bodyHtml })).bodyHtml).toBe("<p>Hello</p>");
  });

  it("makes the author a watcher", async () => {
    const { teammate, issue } = await createTeamWithIssue(server);

    await createTestComment(teammate, issue);

    expect((await teammate.api.get(`/issues/${issue.id}`)).body.isWatching).toBe(true);
  });

  it("sends comment:created to the project's members", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { events } = await connectTestSocket(server, teammate);

    const comment = await createTestComment(user, issue);

    await expect
      .poll(() => events)
      .toEqual([
        { name: "comment:created", payload: { issueId: issue.id, commentId: comment.id } },
      ]);
  });

  it.each([
    ["neither text nor attachments", "<p> </p>", "must have text"],
    ["too many characters", "a".repeat(LIMITS.commentLength + 1), `${LIMITS.commentLength}`],
    ["too many nested elements", "<span>".repeat(MAX_HTML_DEPTH + 1), `${MAX_HTML_DEPTH} deep`],
    ["a NUL character", "<p>a\0</p>", "NUL"],
  ])("rejects a body with %s", async (_problem, bodyHtml, expectedReason) => {
    const { user, issue } = await createTeamWithIssue(server);

    const { body } = await postComment(user, issue, { bodyHtml }).expect(400);

    expect(body.message).toMatch(new RegExp(`^body.bodyHtml: .*${expectedReason}`));
  });
});

describe("a repeated comment id", () => {
  it("stores one comment for concurrent requests", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postComment(user, issue, { id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await listComments(user, issue)).toHaveLength(1);
  });

  it("returns the stored comment with its attachments", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const attachment = await createTestAttachment(user);
    const newComment = { id: randomUUID(), attachmentIds: [attachment.id] };
    await createTestComment(user, issue, newComment);

    const { body } = await postComment(user, issue, newComment).expect(200);

    expect(body).toMatchObject({ id: newComment.id, attachments: [{ id: attachment.id }] });
  });

  it("returns 409 to another user", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(user, issue);

    const { body } = await postComment(teammate, issue, { id }).expect(409);

    expect(body.code).toBe("id_conflict");
  });

  it("does not restore a deleted comment", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const { id } = await createTestComment(user, issue);
    await user.api.delete(`/comments/${id}`).expect(204);

    await postComment(user, issue, { id }).expect(404);

    expect(await listComments(user, issue)).toEqual([]);
  });
});

describe("replies", () => {
  it("gives a reply to a reply the same parent", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const parent = await createTestComment(user, issue);
    const reply = await createTestComment(user, issue, { parentCommentId: parent.id });

    const secondReply = await createTestComment(user, issue, { parentCommentId: reply.id });

    expect([reply.parentCommentId, secondReply.parentCommentId]).toEqual([parent.id, parent.id]);
  });

  it("returns 404 for a parent on another issue", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const parent = await createTestComment(user, await createTestIssue(user, project));

    await postComment(user, issue, { parentCommentId: parent.id }).expect(404);
  });

  it("keeps a reply whose parent was deleted while it was being written", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const parent = await createTestComment(user, issue);
    await user.api.delete(`/comments/${parent.id}`).expect(204);

    const reply = await createTestComment(teammate, issue, { parentCommentId: parent.id });

    expect(await listComments(user, issue)).toMatchObject([{ deleted: true }, { id: reply.id }]);
  });
});
