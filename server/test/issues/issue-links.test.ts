import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import {
  createTeamWithIssue,
  createTestIssue,
  createTestProject,
  type TestUser,
} from "../support/factories.js";
import { fetchIssue } from "../support/issues.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

async function createTeamWithTwoIssues() {
  const team = await createTeamWithIssue(server);
  return { ...team, target: await createTestIssue(team.user, team.project) };
}

function linkIssues(user: TestUser, from: { id: string }, to: { id: string }, overrides = {}) {
  return user.api
    .post(`/issues/${from.id}/links`)
    .send({ id: randomUUID(), toIssueId: to.id, relation: "blocks", ...overrides });
}

describe("POST /issues/{id}/links", () => {
  it.each([
    ["blocks", "is_blocked_by"],
    ["is_blocked_by", "blocks"],
    ["duplicates", "is_duplicated_by"],
    ["is_duplicated_by", "duplicates"],
    ["relates_to", "relates_to"],
  ])("reads %s as %s from the other end", async (relation, inverseRelation) => {
    const { user, issue, target } = await createTeamWithTwoIssues();

    const { body } = await linkIssues(user, issue, target, { relation }).expect(201);

    expect(body).toMatchObject({ relation, issue: { key: target.key } });
    expect((await fetchIssue(user, target)).links).toMatchObject([
      { id: body.id, relation: inverseRelation, issue: { key: issue.key } },
    ]);
  });

  it("rejects a link to the issue itself", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    expect((await linkIssues(user, issue, issue)).body.code).toBe("self_link");
  });

  it("rejects an existing link that is added from the other end", async () => {
    const { user, issue, target } = await createTeamWithTwoIssues();
    await linkIssues(user, issue, target);

    const { body } = await linkIssues(user, target, issue, { relation: "is_blocked_by" });

    expect(body.code).toBe("duplicate_link");
  });

  it("returns the stored link for a repeated id", async () => {
    const { user, issue, target } = await createTeamWithTwoIssues();
    const { body: link } = await linkIssues(user, issue, target);

    await linkIssues(user, issue, target, { id: link.id }).expect(200, link);
  });

  it("returns 409 for the id of another user's link", async () => {
    const { user, teammate, issue, target } = await createTeamWithTwoIssues();
    const { body: link } = await linkIssues(user, issue, target);

    expect((await linkIssues(teammate, issue, target, { id: link.id })).body.code).toBe(
      "id_conflict",
    );
  });

  it("returns 404 for a target outside the caller's projects", async () => {
    const { user, outsider, otherProject, issue } = await createTeamWithIssue(server);

    await linkIssues(user, issue, await createTestIssue(outsider, otherProject)).expect(404);
  });

  it("hides a link from members who cannot see its other end", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const privateIssue = await createTestIssue(user, await createTestProject(server, [user]));

    const { body: link } = await linkIssues(user, issue, privateIssue).expect(201);

    expect((await fetchIssue(teammate, issue)).links).toEqual([]);
    await teammate.api.delete(`/issues/${issue.id}/links/${link.id}`).expect(404);
  });
});

describe("DELETE /issues/{id}/links/{linkId}", () => {
  it("removes the link from both ends", async () => {
    const { user, issue, target } = await createTeamWithTwoIssues();
    const { body: link } = await linkIssues(user, issue, target);

    await user.api.delete(`/issues/${target.id}/links/${link.id}`).expect(204);

    expect((await fetchIssue(user, issue)).links).toEqual([]);
  });

  it("returns 404 for a link of other issues", async () => {
    const { user, outsider, otherProject, issue, target } = await createTeamWithTwoIssues();
    const { body: link } = await linkIssues(user, issue, target);
    const otherIssue = await createTestIssue(outsider, otherProject);

    await outsider.api.delete(`/issues/${otherIssue.id}/links/${link.id}`).expect(404);
  });
});
