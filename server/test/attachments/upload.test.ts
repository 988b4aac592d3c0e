import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { afterAll, describe, expect, it } from "vitest";
import { LIMITS } from "../../src/limits.js";
import { countStoredFiles, createTestAttachment, uploadFile } from "../support/attachments.js";
import { createTestTeam, createTestUser } from "../support/factories.js";
import { EXECUTABLE_CONTENT, PDF_CONTENT } from "../support/media.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

describe("POST /attachments", () => {
  it("returns the record of an unattached upload", async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    expect(await createTestAttachment(user, { id })).toEqual({
      id,
      issueId: null,
      commentId: null,
      fileName: "report.pdf",
      mimeType: "application/pdf",
      sizeBytes: PDF_CONTENT.length,
      uploadedBy: user.id,
      createdAt: expect.any(String),
      kind: "file",
      width: null,
      height: null,
      url: expect.stringMatching(`^/attachments/${id}/content\\?`),
      thumbnailUrl: null,
      urlExpiresAt: expect.any(String),
    });
  });

  it.each(["報告 Отчёт ü 50% #1.pdf", "<b>x</b> & <script>.pdf", 'a "b".pdf', "../../a.pdf"])(
    "keeps the file name %s",
    async (fileName) => {
      const user = await createTestUser(server);

      expect(await createTestAttachment(user, { fileName })).toMatchObject({ fileName });
    },
  );

  it("decodes a file name that React Native percent-encoded", async () => {
    const user = await createTestUser(server);
    const fileName = "報告 Отчёт ü 50% #1.pdf";

    const attachment = await createTestAttachment(user, { fileName: encodeURIComponent(fileName) });

    expect(attachment.fileName).toBe(fileName);
  });

  it("accepts a file of exactly the size limit", async () => {
    const user = await createTestUser(server);
    const content = Buffer.alloc(LIMITS.attachmentBytes, "a");

    await uploadFile(user, { fileName: "large.txt", content }).expect(201);
  });

  it("stores one record and one file for concurrent requests with one id", async () => {
    const user = await createTestUser(server);
    const id = randomUUID();
    const fileCount = await countStoredFiles(server);

    const responses = await Promise.all([1, 2, 3].map(() => uploadFile(user, { id })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await countStoredFiles(server)).toBe(fileCount + 1);
  });

  it("returns 409 for the id of another user's upload", async () => {
    const { user, teammate } = await createTestTeam(server);
    const { id } = await createTestAttachment(user);

    await uploadFile(teammate, { id }).expect(409);
  });

  it("returns 400 without a file", async () => {
    const { api } = await createTestUser(server);

    await api.post("/attachments").field("id", randomUUID()).expect(400);
  });

  it("returns 400 for a truncated multipart body", async () => {
    const { api } = await createTestUser(server);

    await api
      .post("/attachments")
      .type("multipart/form-data; boundary=b")
      .send("--b\r\n")
      .expect(400);
  });
});

describe("a failed upload", () => {
  const oversizedContent = Buffer.alloc(LIMITS.attachmentBytes + 1, "a");

  it.each([
    ["attachment_too_large", { fileName: "large.txt", content: oversizedContent }],
    ["attachment_type_not_allowed", { content: EXECUTABLE_CONTENT }],
    ["validation_failed", { id: "not-a-uuid" }],
    ["not_found", { issueId: randomUUID() }],
  ])("leaves no file after %s", async (expectedCode, options) => {
    const user = await createTestUser(server);
    const fileCount = await countStoredFiles(server);

    const { body } = await uploadFile(user, options);

    expect(body.code).toBe(expectedCode);
    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  it("leaves no file after the client disconnects", async () => {
    const { accessToken } = await createTestUser(server);
    const fileCount = await countStoredFiles(server);
    const upload = request(`${server.url}/attachments`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${accessToken}`,
        "content-type": "multipart/form-data; boundary=b",
      },
    });
    upload.on("error", () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nabc');
    await expect.poll(() => countStoredFiles(server)).toBe(fileCount + 1);

    upload.destroy();

    await expect.poll(() => countStoredFiles(server)).toBe(fileCount);
  });
});
