import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Context } from "../../context.js";
import { ApiError } from "../../http/errors.js";

/**
 * An attachment's files are `objects/{objectKey}/original` and, for an image, `…/thumbnail`.
 * They are prepared in `staging/{objectKey}/`, so one rename stores them and one removal
 * discards them.
 */
const STAGING_DIRECTORY = "staging";
const OBJECT_DIRECTORY = "objects";

type StorageContext = Pick<Context, "config" | "logger">;

export interface StagedObject {
  objectKey: string;
  directory: string;
}

export function getObjectDirectory({ config }: StorageContext, objectKey: string): string {
  return path.join(config.attachmentDirectory, OBJECT_DIRECTORY, objectKey);
}

/** Runs `prepare` with an empty directory, which is removed unless it calls `storeObject`. */
export async function withStagedObject<Result>(
  context: StorageContext,
  prepare: (stagedObject: StagedObject) => Promise<Result>,
): Promise<Result> {
  const objectKey = randomUUID();
  const directory = path.join(context.config.attachmentDirectory, STAGING_DIRECTORY, objectKey);
  await runStorageOperation(context, () => mkdir(directory, { recursive: true }));
  try {
    return await prepare({ objectKey, directory });
  } finally {
    await removeDirectory(context, directory);
  }
}

/** Returns once the files are on the disk, so that they survive a power failure like their record. */
export async function storeObject(
  context: StorageContext,
  stagedObject: StagedObject,
): Promise<void> {
  const objectDirectory = getObjectDirectory(context, stagedObject.objectKey);
  await runStorageOperation(context, async () => {
    for (const fileName of await readdir(stagedObject.directory)) {
      await flushToDisk(path.join(stagedObject.directory, fileName));
    }
    await flushToDisk(stagedObject.directory);
    await mkdir(path.dirname(objectDirectory), { recursive: true });
    await rename(stagedObject.directory, objectDirectory);
    await flushToDisk(path.dirname(objectDirectory));
  });
}

/** Call it after the deletion of the records has committed. */
export async function removeObjects(
  context: StorageContext,
  objects: { objectKey: string }[],
): Promise<void> {
  for (const { objectKey } of objects) {
    await removeDirectory(context, getObjectDirectory(context, objectKey));
  }
}

/** Removes what a process left in the staging directory when it was killed during an upload. */
export async function removeStagedObjectsBefore(
  context: StorageContext,
  cutoff: Date,
): Promise<void> {
  const stagingDirectory = path.join(context.config.attachmentDirectory, STAGING_DIRECTORY);
  await mkdir(stagingDirectory, { recursive: true });
  for (const objectKey of await readdir(stagingDirectory)) {
    const directory = path.join(stagingDirectory, objectKey);
    // A running upload can finish between `readdir` and `stat`.
    const stats = await stat(directory).catch(() => null);
    if (stats && stats.mtime < cutoff) await removeDirectory(context, directory);
  }
}

/** Throws `storage_failed` if `operation` rejects. */
export async function runStorageOperation<Result>(
  context: StorageContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw reportStorageError(context, error);
  }
}

/** Logs `error`, which names server paths, and returns the error for the client. */
export function reportStorageError({ logger }: StorageContext, error: unknown): ApiError {
  logger.error({ error }, "A file operation in ATTACHMENT_DIRECTORY failed");
  return new ApiError("storage_failed", "The attachment storage is full or unavailable");
}

async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  await handle.sync().finally(() => handle.close());
}

/** A failure is only logged: no record refers to the directory, so the request has succeeded. */
async function removeDirectory(context: StorageContext, directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true }).catch((error: unknown) =>
    reportStorageError(context, error),
  );
}
