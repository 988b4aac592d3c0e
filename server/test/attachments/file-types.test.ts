import { afterAll, describe, expect, it } from "vitest";
import { createTestAttachment, uploadFile } from "../support/attachments.js";
import { createTestUser } from "../support/factories.js";
import {
  COMPOUND_FILE_CONTENT,
  createHeicPhoto,
  createImage,
  createIsoMediaFile,
  EXECUTABLE_CONTENT,
} from "../support/media.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const user = await createTestUser(server);
const SVG_CONTENT = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>');
const UTF16_CONTENT = Buffer.from("\uFEFFname,hours", "utf16le");
const EMPTY_ZIP_CONTENT = Buffer.concat([Buffer.from("PK\x05\x06"), Buffer.alloc(18)]);

describe("the type of an upload", async () => {
  it.each([
    ["screenshot.png", "image/png", "image", await createImage("png")],
    ["mislabelled.pdf", "image/jpeg", "image", await createImage("jpeg")],
    ["no-extension", "image/webp", "image", await createImage("webp")],
    ["loop.gif", "image/gif", "image", await createImage("gif")],
    ["scan.tiff", "image/tiff", "file", await createImage("tiff")],
    ["IMG_0001.HEIC", "image/heic", "file", await createHeicPhoto()],
    ["header-only.heic", "image/heic", "file", createIsoMediaFile("heic")],
    ["truncated.png", "image/png", "file", (await createImage("png")).subarray(0, 70)],
    ["logo.svg", "image/svg+xml", "file", SVG_CONTENT],
    ["clip.MOV", "video/quicktime", "video", createIsoMediaFile("qt  ")],
    ["clip.mp4", "video/mp4", "video", createIsoMediaFile("isom")],
    ["letter.doc", "application/msword", "file", COMPOUND_FILE_CONTENT],
    ["cars.csv", "text/csv", "file", Buffer.from("BMW,2019\n")],
    ["notes.txt", "text/plain", "file", Buffer.from("GIF support is broken")],
    ["latin1.txt", "text/plain", "file", Buffer.from("Prüfung", "latin1")],
    ["utf16.csv", "text/csv", "file", UTF16_CONTENT],
    ["empty.log", "text/plain", "file", Buffer.alloc(0)],
  ])("is detected for %s as %s, of kind %s", async (fileName, mimeType, kind, content) => {
    const attachment = await createTestAttachment(user, { fileName, content });

    expect(attachment).toMatchObject({ mimeType, kind });
  });

  it.each([
    ["program.pdf", EXECUTABLE_CONTENT],
    ["program.txt", EXECUTABLE_CONTENT],
    ["installer.msi", COMPOUND_FILE_CONTENT],
    ["archive.docx", EMPTY_ZIP_CONTENT],
    ["page.html", Buffer.from("<html></html>")],
    ["page.png", Buffer.from("<html></html>")],
    ["empty.png", Buffer.alloc(0)],
  ])("is not allowed for %s", async (fileName, content) => {
    await uploadFile(user, { fileName, content }).expect(415);
  });
});
