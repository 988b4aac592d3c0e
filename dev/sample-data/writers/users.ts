import * as schema from "../../../server/src/database/schema";
import { hashPassword } from "../../../server/src/modules/auth/passwords";
import { encryptTotpSecret } from "../../../server/src/modules/auth/totp";
import { hashRecoveryCode } from "../../../server/src/modules/auth/two-factor-codes";
import { ORGANISATION_NAME } from "../content/projects";
import { DEMO_LOGINS } from "../logins";
import { getSampleId } from "../sample-id";
import type { SeedContext } from "./types";

export async function insertUsers({ transaction, secretKey }: SeedContext): Promise<void> {
  const orgId = getSampleId("organisation");
  await transaction.insert(schema.organisations).values({ id: orgId, name: ORGANISATION_NAME });

  for (const login of Object.values(DEMO_LOGINS)) {
    const { username, displayName, email, password } = login;
    const userId = getSampleId("user", username);
    const twoFactorEnabled = "totpSecret" in login;
    await transaction.insert(schema.users).values({
      id: userId,
      orgId,
      username,
      displayName,
      email,
      passwordHash: await hashPassword(password),
      twoFactorEnabled,
      totpSecret: twoFactorEnabled ? encryptTotpSecret(secretKey, login.totpSecret) : null,
    });
    if (twoFactorEnabled) {
      await transaction
        .insert(schema.recoveryCodes)
        .values(
          login.recoveryCodes.map((code) => ({ userId, codeHash: hashRecoveryCode(userId, code) })),
        );
    }
  }
}
