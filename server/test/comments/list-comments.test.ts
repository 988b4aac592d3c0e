import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { comments } from "../../src/database/schema/index.js";
import { createTestAttachment } from "../support/attachments.js";
import { createTestComment, listComments } from "../support/comments.js";
import { createTeamWithIssue, createTestIssue } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("GET /issues/{id}/comments", () => {
  it("returns an empty page for an issue without comments", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    await user.api.get(`/issues/${issue.id}/comments`).expect(200, { items: [], nextCursor: null });
  });

  it("lists the issue's comments and replies, oldest first", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const first = await createTestComment(user, issue);
    const second = await createTestComment(teammate, issue);
    const reply = await createTestComment(teammate, issue, { parentCommentId: first.id });
    await createTestComment(user, await createTestIssue(user, project));

    expect(await listComments(user, issue)).toEqual([first, second, reply]);
  });

  it("returns each comment once when a page ends among equal timestamps", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const ids = Array.from({ length: 5 }, () => randomUUID()).sort();
    await server.database
      .insert(comments)
      .values(ids.map((id) => ({ id, issueId: issue.id, authorId: user.id, bodyHtml: "a" })));
    const path = `/issues/${issue.id}/comments?limit=3`;

    const { body: firstPage } = await user.api.get(path);
    const { body: lastPage } = await user.api.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(ids);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("gives each comment its own attachments", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const first = await createTestAttachment(user);
    const second = await createTestAttachment(user);
    for (const attachmentIds of [[first.id], [], [second.id]]) {
      await createTestComment(user, issue, { attachmentIds });
    }

    expect(await listComments(user, issue)).toMatchObject([
      { attachments: [{ id: first.id }] },
      { attachments: [] },
      { attachments: [{ id: second.id }] },
    ]);
  });

  it("rejects a malformed cursor", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    await user.api.get(`/issues/${issue.id}/comments?cursor=abc`).expect(400);
  });
});
