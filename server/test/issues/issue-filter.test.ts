import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { getFirstRow } from "../../src/database/queries.js";
import { columns, issueTypes, labels, projects } from "../../src/database/schema/index.js";
import filterCases from "../fixtures/issue-filter-cases.json" with { type: "json" };
import {
  createTestIssue,
  createTestProject,
  createTestUser,
  type TestProject,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
const { database } = server;

const ana = await createTestUser(server, { username: "ana" });
const ben = await createTestUser(server, { username: "ben", orgId: ana.orgId });
const cho = await createTestUser(server, { username: "cho", orgId: ana.orgId });
const users = [ana, ben, cho];
const findUser = (username: string | null) => users.find((user) => user.username === username);

for (const key of ["OPS", "WEB"]) {
  const fixtureIssues = filterCases.issues.filter((issue) => issue.key.startsWith(key));
  await createFixtureIssues(await createTestProject(server, users, { key }), fixtureIssues);
}

async function createFixtureIssues(project: TestProject, fixtureIssues: typeof filterCases.issues) {
  const ids = await replaceNamedRecords(project, fixtureIssues);
  for (const issue of fixtureIssues) {
    const nextNumber = Number(issue.key.split("-")[1]);
    await database.update(projects).set({ nextNumber }).where(eq(projects.id, project.id));
    await createTestIssue(findUser(issue.reporter)!, project, {
      title: issue.title,
      priority: issue.priority,
      assigneeId: findUser(issue.assignee)?.id,
      typeId: ids.get(issue.type),
      columnId: ids.get(issue.column),
      labelIds: issue.labels.map((name) => ids.get(name)),
    });
  }
}

/** Gives the project the types, labels and columns that the issues name, and returns ids by name. */
async function replaceNamedRecords(
  { id: projectId, boardId }: TestProject,
  fixtureIssues: typeof filterCases.issues,
) {
  await database.delete(issueTypes).where(eq(issueTypes.projectId, projectId));
  await database.delete(labels).where(eq(labels.projectId, projectId));
  await database.delete(columns).where(eq(columns.boardId, boardId));

  const ids = new Map<string, string>();
  for (const name of new Set(fixtureIssues.map((issue) => issue.type))) {
    const values = { projectId, name, icon: "task", position: 0 } as const;
    ids.set(name, getFirstRow(await database.insert(issueTypes).values(values).returning()).id);
  }
  for (const name of new Set(fixtureIssues.flatMap((issue) => issue.labels))) {
    const values = { projectId, name, color: "#000000" };
    ids.set(name, getFirstRow(await database.insert(labels).values(values).returning()).id);
  }
  for (const name of new Set(fixtureIssues.map((issue) => issue.column))) {
    const values = { boardId, name, statusCategory: "todo", position: 0 } as const;
    ids.set(name, getFirstRow(await database.insert(columns).values(values).returning()).id);
  }
  return ids;
}

function toQuery(filter: { assigneeId?: string[]; reporterId?: string[] }) {
  const toUserId = (username: string) => findUser(username)?.id ?? username;
  return {
    ...filter,
    assigneeId: filter.assigneeId?.map(toUserId),
    reporterId: filter.reporterId?.map(toUserId),
  };
}

describe("GET /issues", () => {
  it.for(filterCases.cases)("$title", async ({ filter, expectedKeys }) => {
    const { body } = await ana.api
      .get("/issues")
      .query({ ...toQuery(filter), includeTotal: true })
      .expect(200);

    expect(body.items.map((issue: { key: string }) => issue.key).sort()).toEqual(
      expectedKeys.toSorted(),
    );
    expect(body.totalCount).toBe(expectedKeys.length);
  });
});

describe("GET /issues/counts", () => {
  it.for(filterCases.cases)("$title", async ({ filter, expectedKeys }) => {
    const { body } = await ana.api.get("/issues/counts").query(toQuery(filter)).expect(200);

    const totalCount = body.items.reduce(
      (sum: number, { count }: { count: number }) => sum + count,
      0,
    );
    expect(totalCount).toBe(expectedKeys.length);
  });
});
