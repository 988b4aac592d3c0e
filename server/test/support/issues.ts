import type { TestUser } from "./factories.js";

export function patchIssue(user: TestUser, issue: { id: string }, patch: object) {
  return user.api.patch(`/issues/${issue.id}`).send(patch);
}

export async function fetchIssue(user: TestUser, issue: { id: string }) {
  return (await user.api.get(`/issues/${issue.id}`).expect(200)).body;
}

export async function fetchIssuePage(user: TestUser, query: object = {}) {
  return (await user.api.get("/issues").query(query).expect(200)).body;
}

export async function fetchIssueTitles(user: TestUser, query: object = {}): Promise<string[]> {
  const { items } = await fetchIssuePage(user, query);
  return items.map((issue: { title: string }) => issue.title);
}
