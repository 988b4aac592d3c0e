import { afterAll, describe, expect, it } from "vitest";
import {
  buildNewIssue,
  createTeamWithIssue,
  createTestIssue,
  removeTestMember,
} from "../support/factories.js";
import { fetchIssuePage, patchIssue } from "../support/issues.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const { user, teammate, outsider, project, otherProject, issue } =
  await createTeamWithIssue(server);
const otherIssue = await createTestIssue(outsider, otherProject);

describe("an issue outside the caller's projects", () => {
  it.each([
    ["search", issue.key],
    ["boardId", project.boardId],
    ["columnId", project.columns.todo.id],
    ["reporterId", user.id],
  ])("is neither listed nor counted by %s", async (parameter, value) => {
    const query = { [parameter]: value, includeTotal: true };

    const { body: counts } = await outsider.api.get("/issues/counts").query(query);

    expect(await fetchIssuePage(outsider, query)).toEqual({
      items: [],
      nextCursor: null,
      totalCount: 0,
    });
    expect(counts.items).not.toContainEqual(expect.objectContaining({ count: 1 }));
  });

  it("gives 404 as soon as a member is removed", async () => {
    await teammate.api.get(`/issues/${issue.id}`).expect(200);

    await removeTestMember(server, project, teammate);

    await teammate.api.get(`/issues/${issue.id}`).expect(404);
  });
});

describe.each([
  ["boardId", otherProject.boardId],
  ["columnId", otherProject.columns.todo.id],
  ["typeId", otherProject.types.bug.id],
  ["assigneeId", outsider.id],
  ["parentId", otherIssue.id],
  ["labelIds", [project.labels.backend.id, otherProject.labels.backend.id]],
])("%s from another project", (field, value) => {
  it("gives 404 in a new issue", async () => {
    await user.api
      .post("/issues")
      .send(buildNewIssue(project, { [field]: value }))
      .expect(404);
  });

  it("gives 404 in a patch and changes nothing", async () => {
    await patchIssue(user, issue, { title: "Renamed", [field]: value }).expect(404);

    await user.api.get(`/issues/${issue.id}`).expect(200, issue);
  });
});
