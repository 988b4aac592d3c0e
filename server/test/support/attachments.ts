import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import type { TestUser } from "./factories.js";
import { PDF_CONTENT } from "./media.js";
import type { TestServer } from "./test-server.js";

interface UploadOptions {
  id?: string;
  issueId?: string;
  fileName?: string;
  content?: Buffer;
}

/** Declares no useful MIME type, as some pickers do. */
export function uploadFile(user: TestUser, options: UploadOptions = {}) {
  const { id = randomUUID(), fileName = "report.pdf", content = PDF_CONTENT, ...fields } = options;
  // Unlike `filename`, `filepath` is sent with its slashes.
  const fileOptions = { filepath: fileName, contentType: "application/octet-stream" };
  return user.api
    .post("/attachments")
    .field({ id, ...fields })
    .attach("file", content, fileOptions);
}

export async function createTestAttachment(user: TestUser, options: UploadOptions = {}) {
  return (await uploadFile(user, options).expect(201)).body;
}

/** Sends no access token. The response's `body` is a Buffer. */
export function downloadFile(server: TestServer, url: string) {
  return server.api.get(url).responseType("blob");
}

export async function countStoredFiles({ config }: TestServer) {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(config.attachmentDirectory, options);
  return entries.filter((entry) => entry.isFile()).length;
}
