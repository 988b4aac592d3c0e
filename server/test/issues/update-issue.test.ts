import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { issueLabels, issues } from "../../src/database/schema/index.js";
import {
  createTeamWithIssue,
  createTestBoard,
  createTestIssue,
  deactivateTestUser,
  removeTestMember,
} from "../support/factories.js";
import { fetchIssue, fetchIssueTitles, patchIssue } from "../support/issues.js";
import { getSortedStatuses, runConcurrently } from "../support/repeat.js";
import { countBlockedQueries } from "../support/test-database.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("PATCH /issues/{id}", () => {
  it("changes the given fields and no other", async () => {
    const { user, project, issue } = await createTeamWithIssue(server, { dueDate: "2027-03-01" });
    const patch = {
      title: "Renamed",
      typeId: project.types.bug.id,
      columnId: project.columns.done.id,
    };

    const { body } = await patchIssue(user, issue, patch).expect(200);

    expect(body).toEqual({ ...issue, ...patch, updatedAt: expect.any(String) });
  });

  it("clears a field that is null", async () => {
    const { user, issue } = await createTeamWithIssue(server, { dueDate: "2027-03-01" });

    expect((await patchIssue(user, issue, { dueDate: null })).body.dueDate).toBeNull();
  });

  it("ignores fields that cannot be edited", async () => {
    const { user, teammate, otherProject, issue } = await createTeamWithIssue(server);

    await patchIssue(user, issue, {
      key: "X-1",
      reporterId: teammate.id,
      projectId: otherProject.id,
    }).expect(200, issue);
  });

  it("replaces the labels", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const { backend, frontend } = project.labels;
    await patchIssue(user, issue, { labelIds: [backend.id] });

    const { body } = await patchIssue(user, issue, { labelIds: [frontend.id, frontend.id] });

    expect(body.labelIds).toEqual([frontend.id]);
  });

  it("makes a new title searchable", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    await patchIssue(user, issue, { title: "Straße" });

    expect(await fetchIssueTitles(user, { search: "strasse" })).toEqual(["Straße"]);
  });

  it("keeps concurrent changes of different fields", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);

    await Promise.all([
      patchIssue(user, issue, { dueDate: "2027-03-01" }),
      patchIssue(teammate, issue, { priority: "high" }),
    ]);

    expect(await fetchIssue(user, issue)).toMatchObject({
      dueDate: "2027-03-01",
      priority: "high",
    });
  });

  it("applies the later of two concurrent label changes", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);

    const { response } = await server.database.transaction(async (transaction) => {
      await transaction.update(issues).set({ priority: "high" }).where(eq(issues.id, issue.id));
      await transaction
        .insert(issueLabels)
        .values({ issueId: issue.id, labelId: project.labels.backend.id });
      const response = Promise.resolve(patchIssue(user, issue, { labelIds: [] }));
      await expect.poll(() => countBlockedQueries(server.database)).toBe(1);
      return { response };
    });

    expect((await response).body.labelIds).toEqual([]);
  });

  it("increases updatedAt on a change of labels alone", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);

    const { body } = await patchIssue(user, issue, { labelIds: [project.labels.backend.id] });

    expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(issue.updatedAt));
  });

  it("keeps updatedAt when no value differs", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const labelIds = [project.labels.backend.id, project.labels.frontend.id];
    const { body: labelledIssue } = await patchIssue(user, issue, { labelIds });

    await patchIssue(user, issue, {
      title: issue.title,
      typeId: issue.typeId.toUpperCase(),
      descriptionHtml: "<p></p>",
      assigneeId: null,
      labelIds: labelIds.toReversed(),
    }).expect(200, labelledIssue);
  });

  it("moves the issue to another board", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const board = await createTestBoard(server, project.id, "Triage", 1);
    const patch = { boardId: board.id, columnId: board.columns.todo.id };

    expect((await patchIssue(user, issue, patch)).body).toMatchObject(patch);
  });

  it.each(["boardId", "columnId"] as const)(
    "rejects the %s of another board on its own",
    async (field) => {
      const { user, project, issue } = await createTeamWithIssue(server);
      const board = await createTestBoard(server, project.id, "Triage", 1);
      const ids = { boardId: board.id, columnId: board.columns.todo.id };

      expect((await patchIssue(user, issue, { [field]: ids[field] })).body.code).toBe(
        "column_not_on_board",
      );
    },
  );

  it("rejects a deactivated assignee", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);
    await deactivateTestUser(server, teammate);

    await patchIssue(user, issue, { assigneeId: teammate.id }).expect(404);
  });

  it("keeps an issue editable after its assignee was removed from the project", async () => {
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    await patchIssue(user, issue, { assigneeId: teammate.id });
    await removeTestMember(server, project, teammate);

    await patchIssue(user, issue, { assigneeId: teammate.id, priority: "high" }).expect(200);
    await patchIssue(user, issue, { assigneeId: user.id }).expect(200);
  });
});

describe("sub-issues", () => {
  it("shows a sub-issue and its parent on each other", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);

    const subIssue = await createTestIssue(user, project, { parentId: issue.id });

    expect(subIssue).toMatchObject({ parent: { key: issue.key }, subIssues: [] });
    expect(await fetchIssue(user, issue)).toMatchObject({
      parent: null,
      subIssues: [{ key: subIssue.key }],
    });
  });

  it("rejects an issue as its own parent", async () => {
    const { user, issue } = await createTeamWithIssue(server);

    expect((await patchIssue(user, issue, { parentId: issue.id })).body.code).toBe("parent_cycle");
  });

  it("rejects a descendant as the parent", async () => {
    const { user, project, issue } = await createTeamWithIssue(server);
    const child = await createTestIssue(user, project, { parentId: issue.id });
    const grandchild = await createTestIssue(user, project, { parentId: child.id });

    expect((await patchIssue(user, issue, { parentId: grandchild.id })).body.code).toBe(
      "parent_cycle",
    );
  });

  it("rejects one of several concurrent changes that would form a cycle", async () => {
    const { user, project } = await createTeamWithIssue(server);
    const issues = await runConcurrently(3, () => createTestIssue(user, project));

    const responses = await runConcurrently(3, (index) =>
      patchIssue(user, issues[index], { parentId: issues.at(index - 1).id }),
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200, 400]);
  });
});
