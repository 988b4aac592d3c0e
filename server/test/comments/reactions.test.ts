import { afterAll, describe, expect, it } from "vitest";
import { createTestComment, createTestTeamWithComment } from "../support/comments.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

function getReactionPath(commentPath: string, emoji: string) {
  return `${commentPath}/reactions/${encodeURIComponent(emoji)}`;
}

describe("reactions", () => {
  it("groups users by emoji, in the order of their reactions", async () => {
    const { user, teammate, path } = await createTestTeamWithComment(server);
    await teammate.api.put(getReactionPath(path, "🚀")).expect(200);
    await user.api.put(getReactionPath(path, "👍")).expect(200);

    const { body } = await user.api.put(getReactionPath(path, "🚀")).expect(200);

    expect(body.reactions).toEqual([
      { emoji: "🚀", userIds: [teammate.id, user.id] },
      { emoji: "👍", userIds: [user.id] },
    ]);
  });

  it.each([
    ["👍", "👍", "👍"],
    ["👍", "👍\uFE0F", "👍"],
    ["\u2764", "\u2764\uFE0F", "\u2764\uFE0F"],
  ])("stores %s and %s as one reaction", async (firstEmoji, secondEmoji, expectedEmoji) => {
    const { user, path } = await createTestTeamWithComment(server);
    await user.api.put(getReactionPath(path, firstEmoji)).expect(200);

    const { body } = await user.api.put(getReactionPath(path, secondEmoji)).expect(200);

    expect(body.reactions).toEqual([{ emoji: expectedEmoji, userIds: [user.id] }]);
  });

  it.each(["👍🏽", "👩‍💻", "🇺🇦", "#️⃣", "🤷‍♀️"])("accepts the sequence %s", async (emoji) => {
    const { user, path } = await createTestTeamWithComment(server);

    const { body } = await user.api.put(getReactionPath(path, emoji)).expect(200);

    expect(body.reactions).toMatchObject([{ emoji }]);
  });

  it.each(["yes", "1", "👍👍", "<b>"])("rejects %s, which is not one emoji", async (text) => {
    const { user, path } = await createTestTeamWithComment(server);

    await user.api.put(getReactionPath(path, text)).expect(400);
  });

  it("removes only the caller's reaction", async () => {
    const { user, teammate, path } = await createTestTeamWithComment(server);
    await user.api.put(getReactionPath(path, "👍")).expect(200);
    await teammate.api.put(getReactionPath(path, "👍")).expect(200);

    const { body } = await user.api.delete(getReactionPath(path, "👍")).expect(200);

    expect(body.reactions).toEqual([{ emoji: "👍", userIds: [teammate.id] }]);
  });

  it("returns 404 for a placeholder", async () => {
    const { user, issue, comment, path } = await createTestTeamWithComment(server);
    await createTestComment(user, issue, { parentCommentId: comment.id });
    await user.api.delete(path).expect(204);

    await user.api.put(getReactionPath(path, "👍")).expect(404);
  });

  it("sends comment:updated", async () => {
    const { user, teammate, issue, comment, path } = await createTestTeamWithComment(server);
    const { events } = await connectTestSocket(server, user);

    await teammate.api.put(getReactionPath(path, "👍")).expect(200);

    await expect
      .poll(() => events)
      .toEqual([
        { name: "comment:updated", payload: { issueId: issue.id, commentId: comment.id } },
      ]);
  });
});
