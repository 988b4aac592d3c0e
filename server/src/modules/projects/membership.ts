import { and, eq, isNull, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery } from "../../database/queries.js";
import { projectMembers, users } from "../../database/schema/index.js";
import { createNotFoundError } from "../../http/errors.js";
import type { Caller } from "../auth/authentication.js";

const selectActiveMemberIds = definePreparedQuery("select_active_member_ids", (executor) =>
  executor
    .select({ userId: projectMembers.userId })
    .from(projectMembers)
    .innerJoin(users, eq(users.id, projectMembers.userId))
    .where(
      and(eq(projectMembers.projectId, sql.placeholder("projectId")), isNull(users.deactivatedAt)),
    ),
);

export function assertProjectMember(caller: Caller, projectId: string): void {
  if (!caller.projectIds.includes(projectId)) throw createNotFoundError("projectId", projectId);
}

/** The users who can be assigned, mentioned and notified in a project. */
export async function listActiveMemberIds(
  executor: Executor,
  projectId: string,
): Promise<string[]> {
  const members = await selectActiveMemberIds(executor).execute({ projectId });
  return members.map((member) => member.userId);
}
