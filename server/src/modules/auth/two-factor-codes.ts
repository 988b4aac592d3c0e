import { and, eq, isNull, lt, or } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { recoveryCodes, users } from "../../database/schema/index.js";
import { ApiError } from "../../http/errors.js";
import { generateReadableCode, hashToken } from "../../utils/crypto.js";
import { limitCodeAttempt } from "./rate-limits.js";
import { decryptTotpSecret, findTotpStep, isTotpCode } from "./totp.js";

const RECOVERY_CODE_COUNT = 10;
const RECOVERY_CODE_GROUP_COUNT = 3;

type CodeOwner = Pick<typeof users.$inferSelect, "id" | "totpSecret">;

/** Accepts a TOTP code or a recovery code, each once. Throws `invalid_code` or `rate_limited`. */
export function consumeCode(context: Context, user: CodeOwner, input: string): Promise<void> {
  return limitCodeAttempt(context.rateLimiters, user.id, async () => {
    const code = normalizeCode(input);
    const isAccepted = isTotpCode(code)
      ? await consumeTotpCode(context, user, code)
      : await consumeRecoveryCode(context.database, user.id, code);
    if (!isAccepted) throw new ApiError("invalid_code", "code is incorrect or already used");
  });
}

/** Stores only hashes, so the returned codes cannot be shown again. */
export async function createRecoveryCodes(executor: Executor, userId: string): Promise<string[]> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    generateReadableCode(RECOVERY_CODE_GROUP_COUNT),
  );
  await executor
    .insert(recoveryCodes)
    .values(codes.map((code) => ({ userId, codeHash: hashRecoveryCode(userId, code) })));
  return codes;
}

async function consumeTotpCode(
  { config, database }: Context,
  user: CodeOwner,
  code: string,
): Promise<boolean> {
  if (user.totpSecret === null) return false;
  const step = findTotpStep(decryptTotpSecret(config.secretKey, user.totpSecret), code);
  if (step === undefined) return false;
  const { rowCount } = await database
    .update(users)
    .set({ totpLastStep: step })
    .where(
      and(eq(users.id, user.id), or(isNull(users.totpLastStep), lt(users.totpLastStep, step))),
    );
  return rowCount === 1;
}

async function consumeRecoveryCode(
  executor: Executor,
  userId: string,
  code: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(recoveryCodes)
    .where(
      and(
        eq(recoveryCodes.userId, userId),
        eq(recoveryCodes.codeHash, hashRecoveryCode(userId, code)),
      ),
    );
  return rowCount === 1;
}

export function hashRecoveryCode(userId: string, code: string): string {
  return hashToken(`${userId} ${normalizeCode(code)}`);
}

/** Ignores case, spaces, dashes and full-width digits. */
function normalizeCode(input: string): string {
  return input
    .normalize("NFKC")
    .replace(/[\s\p{Dash}]/gu, "")
    .toLowerCase();
}
