import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { migrateDatabase } from "../../server/src/index";
import { seedSampleData } from "../sample-data/seed";
import { createDatabaseIfMissing, getDatabaseUrl, runQuery } from "./databases";
import { SERVER_SETTINGS } from "./server-settings";

const DATA_DIRECTORY = fileURLToPath(new URL("../.data", import.meta.url));

/** Creates, migrates and seeds the dev database as needed, and returns the server's variables. */
export async function prepareData() {
  const attachmentDirectory = path.join(DATA_DIRECTORY, "attachments");
  await mkdir(attachmentDirectory, { recursive: true });
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl(await loadDatabaseName());

  await connectOrExit(databaseUrl);
  await migrateDatabase(databaseUrl);
  const users = await runQuery(databaseUrl, "select 1 from users limit 1");
  if (users.length === 0) {
    console.log("Seeding the sample data…");
    await seedSampleData({
      databaseUrl,
      attachmentDirectory,
      secretKey: SERVER_SETTINGS.SECRET_KEY,
    });
  }

  return {
    ...SERVER_SETTINGS,
    DATABASE_URL: databaseUrl,
    ATTACHMENT_DIRECTORY: attachmentDirectory,
  };
}

/** The name is stored beside the attachments, so that no checkout has rows without their files. */
async function loadDatabaseName(): Promise<string> {
  const filePath = path.join(DATA_DIRECTORY, "database-name");
  if (!existsSync(filePath))
    await writeFile(filePath, `tessera_dev_${randomBytes(4).toString("hex")}`);
  return (await readFile(filePath, "utf8")).trim();
}

async function connectOrExit(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
}
