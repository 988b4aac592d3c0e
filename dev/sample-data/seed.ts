import { closeDatabase, openDatabase } from "../../server/src/database/client";
import { insertNotifications, insertTimeEntries } from "./writers/activity";
import { insertAttachments } from "./writers/attachments";
import { insertComments } from "./writers/comments";
import { insertIssues } from "./writers/issues";
import { insertBoards, insertProjects } from "./writers/projects";
import type { SeedOptions } from "./writers/types";
import { insertUsers } from "./writers/users";

/** Fills an empty, migrated database in one transaction. */
export async function seedSampleData(options: SeedOptions): Promise<void> {
  const database = openDatabase(options.databaseUrl);
  try {
    await database.transaction(async (transaction) => {
      const context = { ...options, transaction, now: new Date() };
      await insertUsers(context);
      await insertProjects(context);
      await insertBoards(context);
      await insertIssues(context);
      await insertComments(context);
      await insertAttachments(context);
      await insertNotifications(context);
      await insertTimeEntries(context);
    });
  } finally {
    await closeDatabase(database);
  }
}
