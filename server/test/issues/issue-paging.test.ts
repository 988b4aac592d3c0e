import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import { issues, priorityEnum } from "../../src/database/schema/index.js";
import { encodeCursor } from "../../src/http/pagination.js";
import {
  buildNewIssue,
  createTestIssue,
  createTestTeam,
  type TestProject,
  type TestUser,
} from "../support/factories.js";
import { fetchIssuePage, patchIssue } from "../support/issues.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

// Few distinct values, so that most sort keys tie.
const timestampArbitrary = fc
  .integer({ min: 0, max: 2 })
  .map((offset) => new Date(1_700_000_000_000 + offset));
const sortFieldsArbitrary = fc.record({
  priority: fc.constantFrom(...priorityEnum.enumValues),
  dueDate: fc.constantFrom(null, "1900-01-01", "2027-03-01", "2027-03-02", "9999-12-31"),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});
type SortFields = typeof sortFieldsArbitrary extends fc.Arbitrary<infer Fields> ? Fields : never;
type Comparator = (a: SortFields, b: SortFields) => number;

const compareCreated: Comparator = (a, b) => +b.createdAt - +a.createdAt;
const compareUpdated: Comparator = (a, b) => +b.updatedAt - +a.updatedAt;
const getPriorityRank = ({ priority }: SortFields) => priorityEnum.enumValues.indexOf(priority);
const comparePriority: Comparator = (a, b) =>
  getPriorityRank(b) - getPriorityRank(a) || compareCreated(a, b);
const compareDueDate: Comparator = (a, b) =>
  (a.dueDate ?? "none").localeCompare(b.dueDate ?? "none") || comparePriority(a, b);

function insertIssues(reporter: TestUser, project: TestProject, sortFields: SortFields[]) {
  const rows = sortFields.map((fields) => ({
    ...buildNewIssue(project),
    ...fields,
    key: randomUUID(),
    foldedTitle: "",
    reporterId: reporter.id,
  }));
  return server.database.insert(issues).values(rows).returning();
}

async function fetchAllIds(user: TestUser, query: object, afterPage = async () => {}) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchIssuePage(user, { ...query, cursor });
    ids.push(...page.items.map((issue: { id: string }) => issue.id));
    cursor = page.nextCursor;
    await afterPage();
  } while (cursor);
  return ids;
}

describe("paging of GET /issues", () => {
  it.each([
    ["created", compareCreated],
    ["updated", compareUpdated],
    ["priority", comparePriority],
    ["dueDate", compareDueDate],
  ])("returns every issue once, in %s order, for any page size", async (sort, compare) => {
    const property = fc.asyncProperty(
      fc.array(sortFieldsArbitrary, { minLength: 1, maxLength: 25, size: "max" }),
      fc.integer({ min: 1, max: 8 }),
      async (sortFields, limit) => {
        const { user, project } = await createTestTeam(server);
        const rows = await insertIssues(user, project, sortFields);
        const expectedRows = (rows as (SortFields & { id: string })[]).toSorted(
          (a, b) => compare(a, b) || (a.id < b.id ? 1 : -1),
        );

        expect(await fetchAllIds(user, { sort, limit })).toEqual(expectedRows.map(({ id }) => id));
      },
    );
    await fc.assert(property, { numRuns: 8 });
  });

  it("returns each of 2,392 issues once while others edit and create", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const rows = await insertIssues(user, project, fc.sample(sortFieldsArbitrary, 2392));
    const expectedIds = rows.map(({ id }) => id).sort();

    const ids = await fetchAllIds(user, { limit: 200 }, async () => {
      await patchIssue(teammate, rows.pop()!, { title: "Edited", priority: "highest" }).expect(200);
      await createTestIssue(teammate, project);
    });

    expect(ids.sort()).toEqual(expectedIds);
  });
});

describe("page parameters of GET /issues", async () => {
  const { user, project } = await createTestTeam(server);
  await insertIssues(user, project, fc.sample(sortFieldsArbitrary, 51));

  it("returns 50 issues and no total by default", async () => {
    const page = await fetchIssuePage(user);

    expect(page.items).toHaveLength(50);
    expect(page).not.toHaveProperty("totalCount");
  });

  it("returns no cursor when the last page is exactly full", async () => {
    expect((await fetchIssuePage(user, { limit: 51 })).nextCursor).toBeNull();
  });

  it("counts the whole list on a later page", async () => {
    const { nextCursor: cursor } = await fetchIssuePage(user);

    const page = await fetchIssuePage(user, { cursor, reporterId: user.id, includeTotal: true });

    expect(page.totalCount).toBe(51);
  });

  it("rejects the cursor of a different sort", async () => {
    const { nextCursor: cursor } = await fetchIssuePage(user, { sort: "priority" });

    await user.api.get("/issues").query({ cursor, sort: "dueDate" }).expect(400);
  });

  it.each([
    ["limit", "is 0", 0],
    ["limit", "is 501", 501],
    ["cursor", "is not a cursor", "%%%"],
    ["cursor", "is in year 0", encodeCursor(["0000-01-01T00:00:00.000Z", randomUUID()])],
    ["search", "has 201 characters", "x".repeat(201)],
    ["search", "contains NUL", "a\0"],
    ["labelName", "has 51 values", Array(51).fill("backend")],
    ["assigneeId", "is not an id", "me"],
  ])("returns 400 when %s %s", async (parameter, _fault, value) => {
    const { body } = await user.api
      .get("/issues")
      .query({ [parameter]: value })
      .expect(400);

    expect(body.message).toContain(`query.${parameter}`);
  });
});
