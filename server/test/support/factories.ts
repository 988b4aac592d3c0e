import { randomInt, randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { getFirstRow } from "../../src/database/queries.js";
import * as schema from "../../src/database/schema/index.js";
import { hashPassword } from "../../src/modules/auth/passwords.js";
import { createSession } from "../../src/modules/auth/sessions.service.js";
import { generateToken } from "../../src/utils/crypto.js";
import { createApiClient, type TestServer } from "./test-server.js";

const password = generateToken();
const passwordHash = await hashPassword(password);

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
export type TestProject = Awaited<ReturnType<typeof createTestProject>>;

/** Creates a signed-in user, in a new organisation unless `orgId` is given. `api` sends their token. */
export async function createTestUser(
  { database, url }: TestServer,
  overrides: Partial<typeof schema.users.$inferInsert> = {},
) {
  const id = overrides.id ?? randomUUID();
  const username = overrides.username ?? `user-${id.slice(0, 8)}`;
  const orgId = overrides.orgId ?? randomUUID();
  await database
    .insert(schema.organisations)
    .values({ id: orgId, name: "Acme" })
    .onConflictDoNothing();
  await database.insert(schema.users).values({
    id,
    orgId,
    username,
    email: `${username}@example.com`,
    displayName: username,
    passwordHash,
    ...overrides,
  });
  const { user, accessToken, refreshToken } = await createSession(database, id);
  return { ...user, password, accessToken, refreshToken, api: createApiClient(url, accessToken) };
}

/** Creates a project with one board of three columns, two issue types and two labels. */
export async function createTestProject(
  server: TestServer,
  members: TestUser[],
  overrides: Partial<typeof schema.projects.$inferInsert> = {},
) {
  const { database } = server;
  const key = String.fromCharCode(...Array.from({ length: 8 }, () => 65 + randomInt(26)));
  const project = getFirstRow(
    await database
      .insert(schema.projects)
      .values({ orgId: getFirstRow(members).orgId, key, name: key, ...overrides })
      .returning(),
  );
  const projectId = project.id;
  const task = { id: randomUUID(), name: "Task", icon: "task", position: 0 } as const;
  const bug = { id: randomUUID(), name: "Bug", icon: "bug", position: 1 } as const;
  const backend = { id: randomUUID(), name: "backend", color: "#2563eb" };
  const frontend = { id: randomUUID(), name: "frontend", color: "#16a34a" };
  await database
    .insert(schema.projectMembers)
    .values(members.map(({ id }) => ({ projectId, userId: id })));
  await database
    .insert(schema.issueTypes)
    .values([task, bug].map((type) => ({ ...type, projectId })));
  await database
    .insert(schema.labels)
    .values([backend, frontend].map((label) => ({ ...label, projectId })));
  const { id: boardId, columns } = await createTestBoard(server, projectId, "Main", 0);
  return { ...project, boardId, columns, types: { task, bug }, labels: { backend, frontend } };
}

export async function createTestBoard(
  { database }: TestServer,
  projectId: string,
  name: string,
  position: number,
) {
  const boardId = randomUUID();
  const createColumn = (
    name: string,
    statusCategory: "todo" | "in_progress" | "done",
    position: number,
  ) => ({ id: randomUUID(), boardId, name, statusCategory, position });
  const columns = {
    todo: createColumn("To do", "todo", 0),
    inProgress: createColumn("In progress", "in_progress", 1),
    done: createColumn("Done", "done", 2),
  };
  await database.insert(schema.boards).values({ id: boardId, projectId, name, position });
  await database.insert(schema.columns).values(Object.values(columns));
  return { id: boardId, columns };
}

/** A project with the members `user` and `teammate`, and an `outsider` who has another project. */
export async function createTestTeam(server: TestServer) {
  const user = await createTestUser(server);
  const teammate = await createTestUser(server, { orgId: user.orgId });
  const outsider = await createTestUser(server, { orgId: user.orgId });
  const project = await createTestProject(server, [user, teammate]);
  const otherProject = await createTestProject(server, [outsider]);
  return { user, teammate, outsider, project, otherProject };
}

/** A team whose `user` has reported one `issue`. */
export async function createTeamWithIssue(server: TestServer, overrides: object = {}) {
  const team = await createTestTeam(server);
  return { ...team, issue: await createTestIssue(team.user, team.project, overrides) };
}

export async function removeTestMember(
  { database }: TestServer,
  project: TestProject,
  user: TestUser,
) {
  const { projectMembers, formerProjectMembers } = schema;
  await database
    .delete(projectMembers)
    .where(and(eq(projectMembers.projectId, project.id), eq(projectMembers.userId, user.id)));
  await database.insert(formerProjectMembers).values({ projectId: project.id, userId: user.id });
}

export async function deactivateTestUser({ database }: TestServer, user: TestUser) {
  await database
    .update(schema.users)
    .set({ deactivatedAt: new Date() })
    .where(eq(schema.users.id, user.id));
}

/** A valid body for `POST /issues`. */
export function buildNewIssue(project: TestProject, overrides: object = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    boardId: project.boardId,
    columnId: project.columns.todo.id,
    typeId: project.types.task.id,
    priority: "medium",
    title: "Fix the login timeout",
    ...overrides,
  };
}

export async function createTestIssue(
  reporter: TestUser,
  project: TestProject,
  overrides: object = {},
) {
  const response = await reporter.api
    .post("/issues")
    .send(buildNewIssue(project, overrides))
    .expect(201);
  return response.body;
}
