import { and, isNull, lt } from "drizzle-orm";
import type { Context } from "../../context.js";
import { attachments } from "../../database/schema/index.js";
import { removeObjects, removeStagedObjectsBefore } from "./storage.js";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
/** Long enough for a draft on a phone to keep its files. */
const UNATTACHED_RETENTION_MS = 30 * DAY_MS;

type CleanupContext = Pick<Context, "config" | "database" | "logger">;

/**
 * Deletes abandoned uploads now and every hour, and returns the function that stops it.
 * Several processes can run it at once.
 */
export function startUploadCleanup(context: CleanupContext): () => Promise<void> {
  const runCleanup = () =>
    deleteAbandonedUploads(context).catch((error: unknown) =>
      context.logger.error({ error }, "The cleanup of abandoned uploads failed"),
    );
  let currentRun = runCleanup();
  const interval = setInterval(() => {
    currentRun = runCleanup();
  }, HOUR_MS);

  return async () => {
    clearInterval(interval);
    await currentRun;
  };
}

async function deleteAbandonedUploads(context: CleanupContext): Promise<void> {
  const deletedRows = await context.database
    .delete(attachments)
    .where(
      and(
        isNull(attachments.issueId),
        isNull(attachments.commentId),
        lt(attachments.createdAt, new Date(Date.now() - UNATTACHED_RETENTION_MS)),
      ),
    )
    .returning({ objectKey: attachments.objectKey });
  await removeObjects(context, deletedRows);
  await removeStagedObjectsBefore(context, new Date(Date.now() - DAY_MS));
}
