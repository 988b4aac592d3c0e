import { randomBytes } from "node:crypto";
import { cp, mkdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/environment/databases";
import { SERVER_SETTINGS } from "../../dev/environment/server-settings";
import { seedSampleData } from "../../dev/sample-data/seed";
import { migrateDatabase } from "../../server/src/index";

/** A database and the attachment directory that belongs to it. */
type DataSet = { name: string; databaseUrl: string; attachmentDirectory: string };

function describeDataSet(name = `tessera_e2e_${randomBytes(8).toString("hex")}`): DataSet {
  return {
    name,
    databaseUrl: getDatabaseUrl(name),
    attachmentDirectory: path.join(tmpdir(), name),
  };
}

export async function createTemplate(): Promise<DataSet> {
  const template = describeDataSet();
  const { databaseUrl, attachmentDirectory } = template;
  await createDatabase(template.name);
  try {
    await mkdir(attachmentDirectory);
    await migrateDatabase(databaseUrl);
    await seedSampleData({
      databaseUrl,
      attachmentDirectory,
      secretKey: SERVER_SETTINGS.SECRET_KEY,
    });
  } catch (error) {
    await removeDataSet(template);
    throw error;
  }
  return template;
}

export async function copyTemplate(templateName: string): Promise<DataSet> {
  const copy = describeDataSet();
  await createDatabase(copy.name, templateName);
  await cp(describeDataSet(templateName).attachmentDirectory, copy.attachmentDirectory, {
    recursive: true,
  });
  return copy;
}

export async function removeDataSet({ name, attachmentDirectory }: DataSet): Promise<void> {
  await dropDatabase(name);
  await rm(attachmentDirectory, { recursive: true, force: true });
}
