import { afterAll, describe, expect, it } from "vitest";
import { countStoredFiles, createTestAttachment, downloadFile } from "../support/attachments.js";
import { createTestComment, listComments, postComment } from "../support/comments.js";
import { createTeamWithIssue } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

async function createTeamWithAttachedComment() {
  const team = await createTeamWithIssue(server);
  const attachment = await createTestAttachment(team.user);
  const comment = await createTestComment(team.user, team.issue, {
    attachmentIds: [attachment.id],
  });
  return { ...team, attachment, comment, path: `/comments/${comment.id}` };
}

describe("a comment's attachments", () => {
  it("become visible to the project's members", async () => {
    const { teammate, attachment, comment } = await createTeamWithAttachedComment();

    const { body } = await teammate.api.get(`/attachments/${attachment.id}`).expect(200);

    expect(body.commentId).toBe(comment.id);
  });

  it("allow an empty body", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const { id } = await createTestAttachment(user);

    await postComment(user, issue, { bodyHtml: "", attachmentIds: [id] }).expect(201);
  });

  it("are not listed among the issue's attachments", async () => {
    const { user, issue } = await createTeamWithAttachedComment();

    expect((await user.api.get(`/issues/${issue.id}`)).body.attachments).toEqual([]);
  });

  it("cannot include another user's upload", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { id } = await createTestAttachment(teammate);

    await postComment(user, issue, { attachmentIds: [id] }).expect(404);

    expect(await listComments(user, issue)).toEqual([]);
  });

  it("cannot be taken from another comment", async () => {
    const { user, issue, attachment } = await createTeamWithAttachedComment();

    await postComment(user, issue, { attachmentIds: [attachment.id] }).expect(404);
  });

  it("are kept by an edit without attachmentIds", async () => {
    const { user, attachment, path } = await createTeamWithAttachedComment();

    const { body } = await user.api.patch(path).send({ bodyHtml: "" }).expect(200);

    expect(body.attachments).toMatchObject([{ id: attachment.id }]);
  });

  it("are replaced by an edit with attachmentIds", async () => {
    const { user, comment, path } = await createTeamWithAttachedComment();
    const { id } = await createTestAttachment(user);

    const { body } = await user.api
      .patch(path)
      .send({ bodyHtml: comment.bodyHtml, attachmentIds: [id] })
      .expect(200);

    expect(body.attachments).toMatchObject([{ id }]);
  });

  it("are no longer served after the comment is deleted", async () => {
    const { user, attachment, path } = await createTeamWithAttachedComment();

    await user.api.delete(path).expect(204);

    await downloadFile(server, attachment.url).expect(404);
  });

  it("are removed from storage with the comment", async () => {
    const { user, path } = await createTeamWithAttachedComment();
    const fileCount = await countStoredFiles(server);

    await user.api.delete(path).expect(204);

    expect(await countStoredFiles(server)).toBe(fileCount - 1);
  });
});
