import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../../http/errors.js";
import { hashToken } from "../../utils/crypto.js";

export type RateLimiters = ReturnType<typeof createRateLimiters>;

/** Each limiter allows `points` failed attempts in `duration` seconds, across all processes. */
export function createRateLimiters(pool: Pool) {
  const createLimiter = (keyPrefix: string, limit: { points: number; duration: number }) =>
    new RateLimiterPostgres({
      storeClient: pool,
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix,
      ...limit,
    });
  return {
    /** Counts each client of an account separately, so that a stranger cannot lock a user out. */
    passwordByAccount: createLimiter("password-account", { points: 10, duration: 15 * 60 }),
    /** Stops one client from trying a few passwords on every account. */
    passwordByAddress: createLimiter("password-address", { points: 100, duration: 15 * 60 }),
    /** Keyed by account alone: only someone with the password or a session gets to enter a code. */
    codeByAccount: createLimiter("code-account", { points: 10, duration: 60 * 60 }),
  };
}

/** Runs `attempt` unless a limit is reached. An attempt counts as failed if it throws. */
export function limitLoginAttempt<Result>(
  { passwordByAccount, passwordByAddress }: RateLimiters,
  { account, address }: { account: string; address: string | undefined },
  attempt: () => Promise<Result>,
): Promise<Result> {
  // The account limit is checked first, so one blocked user does not use up an office's address.
  return limitAttempt(passwordByAccount, `${address} ${account}`, () =>
    limitAttempt(passwordByAddress, `${address}`, attempt),
  );
}

/** Keyed by session, so that the holder of a stolen session cannot block the owner's own. */
export function limitPasswordConfirmation<Result>(
  { passwordByAccount }: RateLimiters,
  sessionId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitAttempt(passwordByAccount, sessionId, attempt);
}

export function limitCodeAttempt<Result>(
  { codeByAccount }: RateLimiters,
  userId: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  return limitAttempt(codeByAccount, userId, attempt);
}

async function limitAttempt<Result>(
  limiter: RateLimiterPostgres,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  // Hashed, because a key is limited to 255 characters and may be a mistyped password.
  const keyHash = hashToken(key);
  try {
    // The point is taken in advance, so that concurrent attempts cannot exceed the limit.
    await limiter.consume(keyHash);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(
      "rate_limited",
      `Too many failed attempts; retry in ${retryAfterSeconds} seconds`,
      { retryAfterSeconds },
    );
  }
  const result = await attempt();
  await limiter.reward(keyHash);
  return result;
}
