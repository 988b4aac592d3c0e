import { afterAll, describe, expect, it } from "vitest";
import { buildNewIssue, createTestIssue, createTestTeam } from "../support/factories.js";
import { fetchIssue, fetchIssueTitles, patchIssue } from "../support/issues.js";
import { getSortedStatuses, runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("POST /issues", () => {
  it("stores every field and makes the caller the reporter", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const newIssue = buildNewIssue(project, {
      assigneeId: teammate.id,
      dueDate: "2027-03-01",
      descriptionHtml: "<p>Steps</p>",
      labelIds: [project.labels.backend.id],
    });

    await user.api.post("/issues").send(newIssue).expect(201);

    expect(await fetchIssue(user, newIssue)).toMatchObject({ ...newIssue, reporterId: user.id });
  });

  it("gives 20 concurrent creates consecutive keys", async () => {
    const { user, project } = await createTestTeam(server);

    const issues = await runConcurrently(20, () => createTestIssue(user, project));

    const expectedKeys = issues.map((_issue, index) => `${project.key}-${index + 1}`);
    expect(new Set(issues.map(({ key }) => key))).toEqual(new Set(expectedKeys));
  });

  it("returns the stored issue for a repeated id", async () => {
    const { user, project } = await createTestTeam(server);
    const issue = await createTestIssue(user, project);

    await user.api
      .post("/issues")
      .send(buildNewIssue(project, { id: issue.id, title: "Edited" }))
      .expect(200, issue);
  });

  it("stores one issue and uses one key for concurrent requests with one id", async () => {
    const { user, project } = await createTestTeam(server);
    const newIssue = buildNewIssue(project);

    const responses = await runConcurrently(3, () => user.api.post("/issues").send(newIssue));

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
    expect((await createTestIssue(user, project)).key).toBe(`${project.key}-2`);
  });

  it("returns 409 for the id of another user's issue", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const { id } = await createTestIssue(user, project);

    const { body } = await teammate.api
      .post("/issues")
      .send(buildNewIssue(project, { id }))
      .expect(409);

    expect(body.code).toBe("id_conflict");
  });

  it.each([
    ["keeps markup as text", "<b>x</b> & <script>", "<b>x</b> & <script>"],
    ["trims spaces", "  Title ", "Title"],
    ["replaces line breaks", "First\r\nsecond\n", "First second"],
    ["keeps 200 characters", "ü".repeat(200), "ü".repeat(200)],
  ])("%s in the title", async (_behaviour, title, expectedTitle) => {
    const { user, project } = await createTestTeam(server);

    await createTestIssue(user, project, { title });

    expect(await fetchIssueTitles(user)).toEqual([expectedTitle]);
  });

  it("sanitises the description", async () => {
    const { user, project } = await createTestTeam(server);

    const issue = await createTestIssue(user, project, {
      descriptionHtml: "<p>a<script>b</script></p>",
    });

    expect(issue.descriptionHtml).toBe("<p>a</p>");
  });

  it.each([
    ["title", "is blank", "  "],
    ["title", "has 201 characters", "x".repeat(201)],
    ["title", "contains NUL", "a\0b"],
    ["priority", "is unknown", "urgent"],
    ["dueDate", "does not exist", "2027-02-30"],
    ["dueDate", "is in year 0", "0000-01-01"],
    ["descriptionHtml", "has 200,001 characters", "x".repeat(200_001)],
    ["descriptionHtml", "is nested 51 deep", "<blockquote>".repeat(51)],
  ])("returns 400 when %s %s", async (field, _fault, value) => {
    const { user, project } = await createTestTeam(server);

    const { body } = await user.api
      .post("/issues")
      .send(buildNewIssue(project, { [field]: value }))
      .expect(400);

    expect(body.message).toContain(`body.${field}`);
  });
});

describe("watching", () => {
  it("starts for the reporter and nobody else", async () => {
    const { user, teammate, project } = await createTestTeam(server);

    const issue = await createTestIssue(user, project);

    expect(issue.isWatching).toBe(true);
    expect((await fetchIssue(teammate, issue)).isWatching).toBe(false);
  });

  it("starts for the assignee of a new issue", async () => {
    const { user, teammate, project } = await createTestTeam(server);

    const issue = await createTestIssue(user, project, { assigneeId: teammate.id });

    expect((await fetchIssue(teammate, issue)).isWatching).toBe(true);
  });

  it("starts for a later assignee", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const issue = await createTestIssue(user, project);

    await patchIssue(user, issue, { assigneeId: teammate.id });

    expect((await fetchIssue(teammate, issue)).isWatching).toBe(true);
  });

  it("starts on request, also a repeated one", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const issue = await createTestIssue(user, project);

    await runConcurrently(2, () => teammate.api.put(`/issues/${issue.id}/watch`).expect(204));

    expect((await fetchIssue(teammate, issue)).isWatching).toBe(true);
  });

  it("stops on request for the caller only", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const issue = await createTestIssue(user, project, { assigneeId: teammate.id });

    await teammate.api.delete(`/issues/${issue.id}/watch`).expect(204);

    expect((await fetchIssue(teammate, issue)).isWatching).toBe(false);
    expect((await fetchIssue(user, issue)).isWatching).toBe(true);
  });
});
