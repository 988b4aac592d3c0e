import { afterAll, describe, expect, test } from "vitest";
import {
  createTestIssue,
  createTestTeam,
  createTestUser,
  deactivateTestUser,
} from "../support/factories.js";
import { buildFailure, createAdminClient } from "../support/test-admin.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
const admin = createAdminClient(server.config.databaseUrl);

describe("project", () => {
  test("create adds a default board, columns and issue types", async () => {
    const user = await createTestUser(server);

    await admin.runJson("project create", { organisation: user.orgId, key: " ops ", name: "Ops" });
    await admin.runJson("member add", { project: "ops", user: user.username });

    const [project] = (await user.api.get("/projects")).body.items;
    expect(project).toMatchObject({
      key: "OPS",
      boards: [
        { name: "Main", columns: [{ name: "To do" }, { name: "In progress" }, { name: "Done" }] },
      ],
      issueTypes: [{ name: "Task" }, { name: "Bug" }, { name: "Story" }, { name: "Sub-task" }],
    });
  });

  test("create refuses a key that another organisation uses", async () => {
    const { project } = await createTestTeam(server);
    const { orgId } = await createTestUser(server);

    expect(
      await admin.run("project create", { organisation: orgId, key: project.key, name: "X" }),
    ).toEqual(buildFailure(`key "${project.key}" is already in use`));
  });

  test.each(["A", "OPS2", "ABCDEFGHIJK"])("create refuses the key %s", async (key) => {
    const { orgId } = await createTestUser(server);

    expect(await admin.run("project create", { organisation: orgId, key, name: "X" })).toEqual(
      buildFailure("--key must be 2 to 10 letters from A to Z"),
    );
  });

  test("update renames the project", async () => {
    const { project, user } = await createTestTeam(server);

    await admin.runJson("project update", { project: project.key, name: "Renamed" });

    expect(await admin.runJson("project list", { organisation: user.orgId })).toContainEqual(
      expect.objectContaining({ key: project.key, name: "Renamed" }),
    );
  });
});

describe("member add", () => {
  test("refuses a user of another organisation", async () => {
    const { project } = await createTestTeam(server);
    const { username } = await createTestUser(server);

    await expect(
      admin.runJson("member add", { project: project.key, user: username }),
    ).rejects.toThrow("belong to different organisations");
  });

  test("refuses a deactivated user", async () => {
    const { project, outsider } = await createTestTeam(server);
    await deactivateTestUser(server, outsider);

    await expect(
      admin.runJson("member add", { project: project.key, user: outsider.username }),
    ).rejects.toThrow("is deactivated");
  });

  test("changes nothing for an existing member", async () => {
    const { project, user } = await createTestTeam(server);

    await admin.runJson("member add", { project: project.key, user: user.username });

    expect(await admin.runJson("member list", { project: project.key })).toHaveLength(2);
  });
});

describe("member remove", () => {
  test("hides the project from the user", async () => {
    const { project, user } = await createTestTeam(server);

    await admin.runJson("member remove", { project: project.key, user: user.username });

    expect((await user.api.get("/projects")).body.items).toEqual([]);
  });

  test("keeps the user's name for the other members", async () => {
    const { project, user, teammate } = await createTestTeam(server);

    await admin.runJson("member remove", { project: project.key, user: user.username });

    expect((await teammate.api.get("/projects")).body.items).toMatchObject([
      { members: [{ id: teammate.id }], formerMembers: [{ displayName: user.displayName }] },
    ]);
  });

  test("drops the user's watches in that project only", async () => {
    const { project, otherProject, user } = await createTestTeam(server);
    await admin.runJson("member add", { project: otherProject.key, user: user.username });
    const issue = await createTestIssue(user, project);
    const otherIssue = await createTestIssue(user, otherProject);

    await admin.runJson("member remove", { project: project.key, user: user.username });
    await admin.runJson("member add", { project: project.key, user: user.username });

    expect((await user.api.get(`/issues/${issue.id}`)).body.isWatching).toBe(false);
    expect((await user.api.get(`/issues/${otherIssue.id}`)).body.isWatching).toBe(true);
  });

  test("refuses a user who is not a member", async () => {
    const { project, outsider } = await createTestTeam(server);

    await expect(
      admin.runJson("member remove", { project: project.key, user: outsider.username }),
    ).rejects.toThrow("is not a member");
  });
});
