import { randomUUID } from "node:crypto";
import { mkdir, rm, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { attachments } from "../../src/database/schema/index.js";
import { startServer } from "../../src/server.js";
import {
  countStoredFiles,
  createTestAttachment,
  downloadFile,
  uploadFile,
} from "../support/attachments.js";
import { createTeamWithIssue, createTestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const DAY_MS = 24 * 60 * 60 * 1000;

function getStoragePath(...segments: string[]) {
  return path.join(server.config.attachmentDirectory, ...segments);
}

/** Puts a file where the server expects a directory. Unlike a permission, that also stops root. */
async function blockDirectory(name: string) {
  await rm(getStoragePath(name), { recursive: true, force: true });
  await writeFile(getStoragePath(name), "");
  onTestFinished(() => rm(getStoragePath(name)));
}

async function setAttachmentAge({ id }: { id: string }, dayCount: number) {
  await server.database
    .update(attachments)
    .set({ createdAt: new Date(Date.now() - dayCount * DAY_MS) })
    .where(eq(attachments.id, id));
}

/** A server runs the cleanup when it starts, and closing it waits for that run. */
async function runCleanup() {
  const otherServer = await startServer({ ...server.config, logLevel: "error" });
  await otherServer.close();
}

describe("a storage error", () => {
  it.each(["staging", "objects"])("in %s gives 507 and leaves no record or file", async (name) => {
    const user = await createTestUser(server);
    const id = randomUUID();
    await blockDirectory(name);
    const fileCount = await countStoredFiles(server);

    const { body } = await uploadFile(user, { id }).expect(507);

    expect(body.code).toBe("storage_failed");
    await user.api.get(`/attachments/${id}`).expect(404);
    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it("is reported without a path when a stored file is missing", async () => {
    const { url } = await createTestAttachment(await createTestUser(server));
    await rm(getStoragePath("objects"), { recursive: true });

    await server.api.get(url).expect(507, {
      code: "storage_failed",
      message: "The attachment storage is full or unavailable",
    });
  });
});

describe("the cleanup", () => {
  it("deletes an upload that stayed unattached for more than 30 days", async () => {
    const user = await createTestUser(server);
    const fileCount = await countStoredFiles(server);
    const upload = await createTestAttachment(user);
    await setAttachmentAge(upload, 31);

    await runCleanup();

    await user.api.get(`/attachments/${upload.id}`).expect(404);
    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it("keeps an unattached upload of 29 days", async () => {
    const upload = await createTestAttachment(await createTestUser(server));
    await setAttachmentAge(upload, 29);

    await runCleanup();

    await downloadFile(server, upload.url).expect(200);
  });

  it("keeps an attached file of any age", async () => {
    const { user, issue } = await createTeamWithIssue(server);
    const attachment = await createTestAttachment(user, { issueId: issue.id });
    await setAttachmentAge(attachment, 400);

    await runCleanup();

    await downloadFile(server, attachment.url).expect(200);
  });

  it.each([
    ["removes", 2, 0],
    ["keeps", 0, 1],
  ])("%s a partial upload that is %i days old", async (_outcome, dayCount, expectedCount) => {
    const fileCount = await countStoredFiles(server);
    const directory = getStoragePath("staging", randomUUID());
    const modifiedAt = new Date(Date.now() - dayCount * DAY_MS);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, "original"), "partial");
    await utimes(directory, modifiedAt, modifiedAt);

    await runCleanup();

    expect(await countStoredFiles(server)).toBe(fileCount + expectedCount);
  });
});
