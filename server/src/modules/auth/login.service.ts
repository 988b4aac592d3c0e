import { and, eq, gt, isNull, lt, sql } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { twoFactorChallenges, users } from "../../database/schema/index.js";
import { ApiError } from "../../http/errors.js";
import { findUser, normalizeIdentifier } from "../users/users.service.js";
import type { ChallengeAnswer, Credentials, Session, TwoFactorChallenge } from "./auth.schemas.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { limitLoginAttempt } from "./rate-limits.js";
import { createSession } from "./sessions.service.js";
import { consumeCode } from "./two-factor-codes.js";

const CHALLENGE_LIFETIME = sql`interval '5 minutes'`;
const MAX_CHALLENGE_ATTEMPTS = 5;

export async function logIn(
  { database, rateLimiters }: Context,
  { identifier, password }: Credentials,
  address: string | undefined,
): Promise<Session | TwoFactorChallenge> {
  const account = normalizeIdentifier(identifier);
  const user = await limitLoginAttempt(rateLimiters, { account, address }, () =>
    verifyCredentials(database, account, password),
  );

  return database.transaction(async (transaction) => {
    // A concurrent password change or deactivation either fails this check, or waits and then
    // ends the new session.
    const [currentUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for("share");
    if (currentUser?.passwordHash !== user.passwordHash || currentUser.deactivatedAt) {
      throw createInvalidCredentialsError();
    }
    return currentUser.twoFactorEnabled
      ? createChallenge(transaction, user.id)
      : createSession(transaction, user.id);
  });
}

export async function answerChallenge(
  context: Context,
  { challengeId, code }: ChallengeAnswer,
): Promise<Session> {
  const user = await countChallengeAttempt(context.database, challengeId);
  if (!user) throw createChallengeExpiredError();
  await consumeCode(context, user, code);

  return context.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(twoFactorChallenges)
      .where(eq(twoFactorChallenges.id, challengeId));
    if (rowCount === 0) throw createChallengeExpiredError();
    return createSession(transaction, user.id);
  });
}

async function verifyCredentials(executor: Executor, identifier: string, password: string) {
  const user = await findUser(executor, identifier);
  const isPasswordCorrect = user && (await verifyPassword(user.passwordHash, password));
  if (isPasswordCorrect && !user.deactivatedAt) return user;

  // Takes as long as a verification, so the response time does not reveal which accounts exist.
  if (!user) await hashPassword(password);
  throw createInvalidCredentialsError();
}

async function createChallenge(executor: Executor, userId: string): Promise<TwoFactorChallenge> {
  await executor.delete(twoFactorChallenges).where(lt(twoFactorChallenges.expiresAt, sql`now()`));
  const challenge = getFirstRow(
    await executor
      .insert(twoFactorChallenges)
      .values({ userId, expiresAt: sql`now() + ${CHALLENGE_LIFETIME}` })
      .returning(),
  );
  return { twoFactorRequired: true, challengeId: challenge.id };
}

/** Returns the challenge's user, unless the challenge has expired or has no attempts left. */
async function countChallengeAttempt(executor: Executor, challengeId: string) {
  const [user] = await executor
    .update(twoFactorChallenges)
    .set({ attemptCount: sql`${twoFactorChallenges.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(twoFactorChallenges.id, challengeId),
        gt(twoFactorChallenges.expiresAt, sql`now()`),
        lt(twoFactorChallenges.attemptCount, MAX_CHALLENGE_ATTEMPTS),
        eq(users.id, twoFactorChallenges.userId),
        isNull(users.deactivatedAt),
      ),
    )
    .returning({ id: users.id, totpSecret: users.totpSecret });
  return user;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError("invalid_credentials", "identifier or password is incorrect");
}

function createChallengeExpiredError(): ApiError {
  return new ApiError("challenge_expired", "challengeId is unknown, expired or out of attempts");
}
