import { afterAll, describe, expect, it } from "vitest";
import {
  createTeamWithIssue,
  createTestBoard,
  createTestIssue,
  createTestTeam,
  type TestProject,
  type TestUser,
} from "../support/factories.js";
import { fetchIssueTitles, patchIssue } from "../support/issues.js";
import { runConcurrently } from "../support/repeat.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

/** Returns the counts of To do, In progress and Done. */
async function fetchCounts(user: TestUser, { boardId, columns }: TestProject, filter = {}) {
  const { body } = await user.api
    .get("/issues/counts")
    .query({ boardId, ...filter })
    .expect(200);
  return Object.values(columns).map(
    ({ id }) => body.items.find((item: { columnId: string }) => item.columnId === id).count,
  );
}

describe("GET /issues/counts", () => {
  it("returns 0 for empty columns", async () => {
    const { user, project } = await createTeamWithIssue(server);

    expect(await fetchCounts(user, project)).toEqual([1, 0, 0]);
  });

  it("changes both counts when an issue moves", async () => {
    const { user, project } = await createTestTeam(server);
    const [issue] = await runConcurrently(3, () => createTestIssue(user, project));

    await patchIssue(user, issue, { columnId: project.columns.done.id });

    expect(await fetchCounts(user, project)).toEqual([2, 0, 1]);
  });

  it("stays exact under concurrent moves in opposite directions", async () => {
    const { user, project } = await createTestTeam(server);
    const getColumnId = (index: number) =>
      (index % 2 ? project.columns.done : project.columns.todo).id;
    const issues = await runConcurrently(21, (index) =>
      createTestIssue(user, project, { columnId: getColumnId(index) }),
    );

    await runConcurrently(21, (index) =>
      patchIssue(user, issues[index], { columnId: getColumnId(index + 1) }).expect(200),
    );

    expect(await fetchCounts(user, project)).toEqual([10, 0, 11]);
  });

  it("follows a move and an unassignment under a filter", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const filter = { priority: "high", assigneeId: user.id };
    const [movedIssue, unassignedIssue] = await runConcurrently(3, () =>
      createTestIssue(user, project, filter),
    );

    await patchIssue(user, movedIssue, { columnId: project.columns.inProgress.id });
    await patchIssue(teammate, unassignedIssue, { assigneeId: null });

    expect(await fetchCounts(user, project, filter)).toEqual([1, 1, 0]);
  });
});

describe("the scope of GET /issues", async () => {
  const { user, project } = await createTestTeam(server);
  const { todo, done } = project.columns;
  const board = await createTestBoard(server, project.id, "Triage", 1);
  const openIssue = await createTestIssue(user, project, { title: "open" });
  await createTestIssue(user, project, { title: "done", columnId: done.id });
  await createTestIssue(user, project, {
    title: "triage",
    boardId: board.id,
    columnId: board.columns.todo.id,
  });

  it.each([
    ["selects a board", { boardId: project.boardId }, ["done", "open"]],
    ["selects a column", { columnId: todo.id }, ["open"]],
    ["selects a status category across boards", { statusCategory: "todo" }, ["triage", "open"]],
    ["combines with a status filter", { boardId: board.id, columnName: "To do" }, ["triage"]],
    ["applies to a key search", { columnId: done.id, search: openIssue.key }, []],
  ])("%s", async (_behaviour, query, expectedTitles) => {
    expect(await fetchIssueTitles(user, query)).toEqual(expectedTitles);
  });
});
