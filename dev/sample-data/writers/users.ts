import * as schema from "../../../server/src/database/schema";
import { hashPassword } from "../../../server/src/modules/auth/passwords";
import { ORGANISATION_NAME } from "../content/projects";
import { DEMO_LOGINS } from "../logins";
import { getSampleId } from "../sample-id";
import type { SeedContext } from "./types";

export async function insertUsers({ transaction }: SeedContext): Promise<void> {
  const orgId = getSampleId("organisation");
  await transaction.insert(schema.organisations).values({ id: orgId, name: ORGANISATION_NAME });
  const rows = Object.values(DEMO_LOGINS).map(
    async ({ username, displayName, email, password }) => ({
      id: getSampleId("user", username),
      orgId,
      username,
      displayName,
      email,
      passwordHash: await hashPassword(password),
    }),
  );
  await transaction.insert(schema.users).values(await Promise.all(rows));
}
