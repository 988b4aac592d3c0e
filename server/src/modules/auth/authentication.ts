import { and, eq, gt, isNull, sql } from "drizzle-orm";
import type { Request } from "express";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery } from "../../database/queries.js";
import { projectMembers, sessions, users } from "../../database/schema/index.js";
import { ApiError } from "../../http/errors.js";
import { hashToken } from "../../utils/crypto.js";

/** The signed-in user of a request. */
export interface Caller {
  userId: string;
  sessionId: string;
  /** The caller's projects as of this request. Every query is scoped to them. */
  projectIds: string[];
}

const selectCaller = definePreparedQuery("select_caller", (executor) => {
  const projectIds = executor
    .select({ projectId: projectMembers.projectId })
    .from(projectMembers)
    .where(eq(projectMembers.userId, sessions.userId));
  return executor
    .select({
      userId: sessions.userId,
      sessionId: sessions.id,
      projectIds: sql<string[]>`to_json(array${projectIds})`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.accessTokenHash, sql.placeholder("accessTokenHash")),
        gt(sessions.accessExpiresAt, sql`now()`),
        isNull(users.deactivatedAt),
      ),
    );
});

export async function findCaller(
  executor: Executor,
  accessToken: string,
): Promise<Caller | undefined> {
  const [caller] = await selectCaller(executor).execute({
    accessTokenHash: hashToken(accessToken),
  });
  return caller;
}

export async function authenticateRequest(executor: Executor, request: Request): Promise<Caller> {
  const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = accessToken && (await findCaller(executor, accessToken));
  if (!caller)
    throw new ApiError("unauthorized", "The access token is missing, invalid or expired");
  return caller;
}
