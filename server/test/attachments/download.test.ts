import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { createTestAttachment, downloadFile } from "../support/attachments.js";
import { createTestUser } from "../support/factories.js";
import { createIsoMediaFile, PDF_CONTENT } from "../support/media.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

const user = await createTestUser(server);
const video = await createTestAttachment(user, {
  fileName: "clip.MOV",
  content: createIsoMediaFile("qt  "),
});

describe("GET /attachments/{id}/content", () => {
  it("returns the same name and bytes", async () => {
    const fileName = "報告 Отчёт ü 50% #1.pdf";
    const { url } = await createTestAttachment(user, { fileName });

    const { body, headers } = await downloadFile(server, url).expect(200);

    expect(body).toEqual(PDF_CONTENT);
    expect(headers["content-disposition"]).toBe(
      `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
  });

  it("serves video inline with its type", async () => {
    await downloadFile(server, video.url)
      .expect("Content-Type", "video/quicktime")
      .expect("Content-Disposition", /^inline/);
  });

  it("serves SVG as a download, because it can contain scripts", async () => {
    const content = Buffer.from("<svg><script>alert(1)</script></svg>");
    const { url } = await createTestAttachment(user, { fileName: "logo.svg", content });

    await downloadFile(server, url).expect("Content-Disposition", /^attachment/);
  });

  it("answers Range: bytes=0-1 with 206 and two bytes", async () => {
    const { body } = await downloadFile(server, video.url).set("Range", "bytes=0-1").expect(206);

    expect(body).toHaveLength(2);
  });

  it("does not compress a range of a text file", async () => {
    const content = Buffer.alloc(8000, "a");
    const { url } = await createTestAttachment(user, { fileName: "a.txt", content });

    const { headers } = await downloadFile(server, url).set("Range", "bytes=0-3999").expect(206);

    expect(headers["content-encoding"]).toBeUndefined();
  });

  it("answers a range past the end with 416", async () => {
    await downloadFile(server, video.url)
      .set("Range", "bytes=999999-")
      .expect("Content-Range", `bytes */${video.sizeBytes}`)
      .expect(416);
  });
});

describe("a signed URL", () => {
  it.each([
    ["signature", /signature=.{4}/, "signature=AAAA"],
    ["expiry", "expires=", "expires=1"],
    ["variant", "variant=original", "variant=thumbnail"],
  ])("is refused with a changed %s", async (_part, pattern, replacement) => {
    await downloadFile(server, video.url.replace(pattern, replacement)).expect(404);
  });

  it("is refused for another attachment", async () => {
    const { id } = await createTestAttachment(user);

    await downloadFile(server, video.url.replace(video.id, id)).expect(404);
  });

  it("is refused from urlExpiresAt on", async () => {
    vi.setSystemTime(video.urlExpiresAt);

    await downloadFile(server, video.url).expect(404);
  });

  it("is renewed by GET /attachments/{id}", async () => {
    vi.setSystemTime(video.urlExpiresAt);

    const { body } = await user.api.get(`/attachments/${video.id}`).expect(200);

    await downloadFile(server, body.url).expect(200);
  });
});
