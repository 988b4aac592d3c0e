import { and, eq, gt, isNull, lt, ne, or, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { sessions, twoFactorChallenges, users } from "../../database/schema/index.js";
import { ApiError } from "../../http/errors.js";
import { disconnectRoom, getSessionRoom, getUserRoom } from "../../realtime/rooms.js";
import { generateToken, hashToken } from "../../utils/crypto.js";
import { getUser } from "../users/users.service.js";
import type { Session } from "./auth.schemas.js";

const ACCESS_TOKEN_LIFETIME = sql`interval '15 minutes'`;
/** Each refresh restarts it, so only an unused session expires. */
const REFRESH_TOKEN_LIFETIME = sql`interval '60 days'`;

export async function createSession(executor: Executor, userId: string): Promise<Session> {
  const { tokens, storedValues } = generateTokenPair();
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lt(sessions.refreshExpiresAt, sql`now()`)));
  await executor.insert(sessions).values({ userId, ...storedValues });
  return { ...tokens, user: await getUser(executor, userId) };
}

/** Replaces both tokens. `refreshToken` stays valid until the client uses its successor. */
export async function refreshSession(executor: Executor, refreshToken: string): Promise<Session> {
  const { tokens, storedValues } = generateTokenPair();
  const [session] = await executor
    .update(sessions)
    .set({ ...storedValues, previousRefreshTokenHash: hashToken(refreshToken) })
    .from(users)
    .where(
      and(
        hasRefreshToken(refreshToken),
        gt(sessions.refreshExpiresAt, sql`now()`),
        eq(users.id, sessions.userId),
        isNull(users.deactivatedAt),
      ),
    )
    .returning({ userId: sessions.userId });
  if (!session) throw new ApiError("unauthorized", "refreshToken is invalid or expired");
  return { ...tokens, user: await getUser(executor, session.userId) };
}

/** Ends the session of `refreshToken`, if there is one, and closes its sockets. */
export function revokeSession(executor: Executor, refreshToken: string): Promise<void> {
  return executor.transaction(async (transaction) => {
    const [session] = await transaction
      .delete(sessions)
      .where(hasRefreshToken(refreshToken))
      .returning({ id: sessions.id });
    if (session) await disconnectRoom(transaction, getSessionRoom(session.id));
  });
}

/** Ends a user's sessions and unfinished sign-ins, and closes their sockets on every process. */
export async function revokeUserSessions(
  executor: Executor,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await executor.delete(twoFactorChallenges).where(eq(twoFactorChallenges.userId, userId));
  await executor
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    );
  await disconnectRoom(
    executor,
    getUserRoom(userId),
    keptSessionId ? [getSessionRoom(keptSessionId)] : [],
  );
}

function hasRefreshToken(refreshToken: string) {
  const tokenHash = hashToken(refreshToken);
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
}

function generateTokenPair() {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  const storedValues = {
    accessTokenHash: hashToken(tokens.accessToken),
    accessExpiresAt: sql`now() + ${ACCESS_TOKEN_LIFETIME}`,
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: sql`now() + ${REFRESH_TOKEN_LIFETIME}`,
  };
  return { tokens, storedValues };
}
