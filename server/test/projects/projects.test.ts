import { afterAll, describe, expect, it } from "vitest";
import { projectMembers } from "../../src/database/schema/index.js";
import {
  createTestBoard,
  createTestProject,
  createTestTeam,
  createTestUser,
  deactivateTestUser,
  removeTestMember,
  type TestUser,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

async function listProjects(user: TestUser) {
  return (await user.api.get("/projects").expect(200)).body.items;
}

describe("GET /projects", () => {
  it("returns only the projects of which the caller is a member", async () => {
    const { user, project } = await createTestTeam(server);

    expect(await listProjects(user)).toMatchObject([{ id: project.id, key: project.key }]);
  });

  it("returns an empty list for a user without projects", async () => {
    expect(await listProjects(await createTestUser(server))).toEqual([]);
  });

  it("orders projects by name, whatever their case and accents", async () => {
    const user = await createTestUser(server);
    for (const name of ["Zebra", "Éclair", "apple"])
      await createTestProject(server, [user], { name });

    expect(await listProjects(user)).toMatchObject([
      { name: "apple" },
      { name: "Éclair" },
      { name: "Zebra" },
    ]);
  });

  it("orders boards and their columns by position", async () => {
    const { user, project } = await createTestTeam(server);
    await createTestBoard(server, project.id, "Triage", -1);

    const [{ boards }] = await listProjects(user);

    expect(boards).toMatchObject([
      { name: "Triage" },
      { name: "Main", columns: Object.values(project.columns) },
    ]);
  });

  it.each([
    ["removed", removeTestMember],
    [
      "deactivated",
      (_server: unknown, _project: unknown, user: TestUser) => deactivateTestUser(server, user),
    ],
  ])("lists a %s user as a former member", async (_state, endMembership) => {
    const { user, teammate, project } = await createTestTeam(server);
    await endMembership(server, project, teammate);

    expect(await listProjects(user)).toMatchObject([
      {
        members: [{ id: user.id }],
        formerMembers: [{ id: teammate.id, displayName: teammate.displayName }],
      },
    ]);
  });

  it("does not list a user who was added again as a former member", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    await removeTestMember(server, project, teammate);
    await server.database
      .insert(projectMembers)
      .values({ projectId: project.id, userId: teammate.id });

    expect(await listProjects(user)).toMatchObject([{ formerMembers: [] }]);
  });
});
