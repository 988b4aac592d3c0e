import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import { subMinutes } from "date-fns";

import { loadConfig } from "../../../server/src/config";
import * as schema from "../../../server/src/database/schema";
import { createLogger } from "../../../server/src/logger";
import { storeObject, withStagedObject } from "../../../server/src/modules/attachments/storage";
import { prepareFile } from "../../../server/src/modules/attachments/uploads.service";
import { ATTACHMENTS, type SampleAttachment } from "../content/attachments";
import { DAY } from "../content/durations";
import { getSampleId } from "../sample-id";
import type { SeedContext } from "./types";

// The server's copy of sharp, because a second copy would load libvips twice in this process.
const requireFromServer = createRequire(new URL("../../../server/package.json", import.meta.url));
const sharp: (svg: Buffer) => { png(): { toBuffer(): Promise<Buffer> } } =
  requireFromServer("sharp");

export async function insertAttachments(context: SeedContext): Promise<void> {
  const config = loadConfig({
    DATABASE_URL: context.databaseUrl,
    SECRET_KEY: context.secretKey,
    ATTACHMENT_DIRECTORY: context.attachmentDirectory,
  });
  const storageContext = { config, logger: createLogger("error") };

  for (const [index, attachment] of ATTACHMENTS.entries()) {
    const { fileName, source, uploader, issueKey, commentMinutesAgo } = attachment;
    await withStagedObject(storageContext, async (stagedObject) => {
      await writeFile(path.join(stagedObject.directory, "original"), await loadContent(source));
      const file = await prepareFile({ fileName, stagedObject });
      if (!file) throw new Error(`The server does not allow the type of fileName ${fileName}`);
      await storeObject(storageContext, stagedObject);
      await context.transaction.insert(schema.attachments).values({
        ...file,
        id: getSampleId("attachment", fileName),
        issueId: getSampleId("issue", issueKey),
        commentId: commentMinutesAgo ? getSampleId("comment", issueKey, commentMinutesAgo) : null,
        objectKey: stagedObject.objectKey,
        fileName,
        uploadedBy: getSampleId("user", uploader),
        // The index keeps attachments in the order in which they are declared.
        createdAt: subMinutes(context.now, (commentMinutesAgo ?? 4 * DAY) - index),
      });
    });
  }
}

async function loadContent(source: SampleAttachment["source"]): Promise<Buffer> {
  if ("bytes" in source) return source.bytes;
  if ("svg" in source) return sharp(Buffer.from(source.svg)).png().toBuffer();
  return readFile(new URL(`../media/${source.mediaFileName}`, import.meta.url));
}
