import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { recoveryCodes, twoFactorChallenges, users } from "../../database/schema/index.js";
import { ApiError } from "../../http/errors.js";
import type { PasswordAndCode, PasswordChange, TwoFactorSetup } from "./auth.schemas.js";
import type { Caller } from "./authentication.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { limitPasswordConfirmation } from "./rate-limits.js";
import { revokeUserSessions } from "./sessions.service.js";
import { createOtpauthUri, encryptTotpSecret, generateTotpSecret } from "./totp.js";
import { consumeCode, createRecoveryCodes } from "./two-factor-codes.js";

/** Ends every session of the user except the caller's. */
export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await confirmPassword(context, caller, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, caller.userId));
    await revokeUserSessions(transaction, caller.userId, caller.sessionId);
  });
}

/** Stores a secret that has no effect until `enableTwoFactor` confirms it. */
export async function setUpTwoFactor(
  context: Context,
  caller: Caller,
  password: string,
): Promise<TwoFactorSetup> {
  const user = await confirmPassword(context, caller, password);
  const secret = generateTotpSecret();
  const { rowCount } = await context.database
    .update(users)
    .set({ totpSecret: encryptTotpSecret(context.config.secretKey, secret), totpLastStep: null })
    .where(and(eq(users.id, user.id), eq(users.twoFactorEnabled, false)));
  if (rowCount === 0) throw createAlreadyEnabledError();
  return { secret, otpauthUri: createOtpauthUri(secret, user.email) };
}

/** Returns the recovery codes. */
export async function enableTwoFactor(
  context: Context,
  caller: Caller,
  code: string,
): Promise<string[]> {
  const user = await getAccount(context.database, caller.userId);
  if (user.twoFactorEnabled) throw createAlreadyEnabledError();
  const { totpSecret } = user;
  if (totpSecret === null)
    throw new ApiError("invalid_code", "code cannot be checked before the set-up");
  await consumeCode(context, user, code);

  return context.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(users)
      .set({ twoFactorEnabled: true })
      .where(
        and(
          eq(users.id, user.id),
          eq(users.twoFactorEnabled, false),
          eq(users.totpSecret, totpSecret),
        ),
      );
    if (rowCount === 0) throw new ApiError("invalid_code", "code belongs to a superseded set-up");
    return createRecoveryCodes(transaction, user.id);
  });
}

export async function disableTwoFactor(
  context: Context,
  caller: Caller,
  { password, code }: PasswordAndCode,
): Promise<void> {
  const user = await confirmPassword(context, caller, password);
  if (!user.twoFactorEnabled)
    throw new ApiError("two_factor_not_enabled", "Two-step verification is not enabled");
  await consumeCode(context, user, code);
  await context.database.transaction((transaction) => clearTwoFactor(transaction, user.id));
}

/** Removes the user's secret, recovery codes and open challenges. */
export async function clearTwoFactor(transaction: Executor, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({ twoFactorEnabled: false, totpSecret: null, totpLastStep: null })
    .where(eq(users.id, userId));
  await transaction.delete(recoveryCodes).where(eq(recoveryCodes.userId, userId));
  await transaction.delete(twoFactorChallenges).where(eq(twoFactorChallenges.userId, userId));
}

function confirmPassword({ database, rateLimiters }: Context, caller: Caller, password: string) {
  return limitPasswordConfirmation(rateLimiters, caller.sessionId, async () => {
    const user = await getAccount(database, caller.userId);
    if (await verifyPassword(user.passwordHash, password)) return user;
    throw new ApiError("invalid_password", "The current password is incorrect");
  });
}

async function getAccount(executor: Executor, userId: string) {
  return getFirstRow(await executor.select().from(users).where(eq(users.id, userId)));
}

function createAlreadyEnabledError(): ApiError {
  return new ApiError("two_factor_already_enabled", "Two-step verification is already enabled");
}
