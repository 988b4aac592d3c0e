import { randomUUID } from "node:crypto";
import { createTeamWithIssue, type TestUser } from "./factories.js";
import type { TestServer } from "./test-server.js";

export function postComment(author: TestUser, issue: { id: string }, overrides: object = {}) {
  return author.api
    .post(`/issues/${issue.id}/comments`)
    .send({ id: randomUUID(), bodyHtml: "<p>Looks good</p>", ...overrides });
}

export async function createTestComment(
  author: TestUser,
  issue: { id: string },
  overrides: object = {},
) {
  return (await postComment(author, issue, overrides).expect(201)).body;
}

/** A team with a comment that `user` wrote. `path` is the comment's API path. */
export async function createTestTeamWithComment(server: TestServer) {
  const team = await createTeamWithIssue(server);
  const comment = await createTestComment(team.user, team.issue);
  return { ...team, comment, path: `/comments/${comment.id}` };
}

export async function listComments(user: TestUser, issue: { id: string }) {
  return (await user.api.get(`/issues/${issue.id}/comments`).expect(200)).body.items;
}

export async function listNotifications(user: TestUser) {
  return (await user.api.get("/notifications").expect(200)).body.items;
}

export function buildMentionHtml(...users: TestUser[]) {
  const spans = users.map(
    (user) => `<span data-mention-id="${user.id}">@${user.displayName}</span>`,
  );
  return `<p>${spans.join(" ")}</p>`;
}
