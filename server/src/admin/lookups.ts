import { eq } from "drizzle-orm";
import type { Executor } from "../database/client.js";
import { boards, organisations, projects, users } from "../database/schema/index.js";
import { findUser } from "../modules/users/users.service.js";
import { AdminError } from "./errors.js";
import { getByName, hasName } from "./named-records.js";

export async function getOrganisation(executor: Executor, idOrName: string) {
  const rows = await executor.select().from(organisations);
  const [match, ...otherMatches] = rows.filter(
    (row) => row.id === idOrName.toLowerCase() || hasName(row, idOrName),
  );
  if (!match) throw new AdminError(`organisation "${idOrName}" was not found`);
  if (otherMatches.length > 0) {
    throw new AdminError(`several organisations are named "${idOrName}"; pass the id instead`);
  }
  return match;
}

/** The condition for an optional `--organisation` filter on `table`. */
export async function createOrganisationFilter(
  executor: Executor,
  table: typeof users | typeof projects,
  idOrName: string | undefined,
) {
  if (idOrName === undefined) return undefined;
  return eq(table.orgId, (await getOrganisation(executor, idOrName)).id);
}

export async function getUserByIdentifier(executor: Executor, usernameOrEmail: string) {
  const user = await findUser(executor, usernameOrEmail);
  if (!user) throw new AdminError(`user "${usernameOrEmail}" was not found`);
  return user;
}

export async function getProjectByKey(executor: Executor, key: string) {
  const [project] = await executor.select().from(projects).where(eq(projects.key, key));
  if (!project) throw new AdminError(`project "${key}" was not found`);
  return project;
}

export async function loadBoards(executor: Executor, projectKey: string) {
  const { id: projectId } = await getProjectByKey(executor, projectKey);
  const rows = await executor
    .select()
    .from(boards)
    .where(eq(boards.projectId, projectId))
    .orderBy(boards.position, boards.name);
  return { projectId, rows };
}

export async function getBoardByName(executor: Executor, projectKey: string, name: string) {
  const { rows } = await loadBoards(executor, projectKey);
  return getByName("board", rows, name);
}
