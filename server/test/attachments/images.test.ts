import sharp from "sharp";
import { afterAll, describe, expect, it } from "vitest";
import { createTestAttachment, downloadFile } from "../support/attachments.js";
import { createTestUser } from "../support/factories.js";
import { createHeicPhoto, createImage, createPhoto, LOCATION_MARKER } from "../support/media.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const user = await createTestUser(server);

function uploadImage(content: Buffer) {
  return createTestAttachment(user, { fileName: "photo", content });
}

async function downloadContent(url: string): Promise<Buffer> {
  return (await downloadFile(server, url).expect(200)).body;
}

async function downloadMetadata(url: string) {
  return sharp(await downloadContent(url)).metadata();
}

describe("a photo with an orientation tag", async () => {
  const attachment = await uploadImage(await createPhoto("jpeg"));
  const uprightSize = { width: 20, height: 40 };

  it("reports its upright size", () => {
    expect(attachment).toMatchObject(uprightSize);
  });

  it.each(["url", "thumbnailUrl"])("is upright at its %s", async (urlField) => {
    expect(await downloadMetadata(attachment[urlField])).toMatchObject(uprightSize);
  });
});

describe("location data", () => {
  it.each([
    ["JPEG", () => createPhoto("jpeg")],
    ["PNG", () => createPhoto("png")],
    ["WebP", () => createPhoto("webp")],
    ["AVIF", () => createPhoto("avif")],
    ["TIFF", () => createPhoto("tiff")],
    ["HEIC", createHeicPhoto],
    ["truncated JPEG", async () => (await createPhoto("jpeg")).subarray(0, -4)],
  ])("is removed from a %s original, whose header stays readable", async (_format, create) => {
    const photo = await create();
    expect(photo.includes(LOCATION_MARKER)).toBe(true);

    const content = await downloadContent((await uploadImage(photo)).url);

    expect(content.includes(LOCATION_MARKER)).toBe(false);
    expect((await sharp(content).metadata()).width).toBeGreaterThan(0);
  });

  it("is absent from the thumbnail", async () => {
    const { thumbnailUrl } = await uploadImage(await createPhoto("jpeg"));

    expect((await downloadContent(thumbnailUrl)).includes(LOCATION_MARKER)).toBe(false);
  });
});

describe("a stored image", () => {
  it("keeps its bytes if it has no metadata", async () => {
    const content = await createImage("jpeg");

    expect(await downloadContent((await uploadImage(content)).url)).toEqual(content);
  });

  it("reports the size in bytes that it has without its metadata", async () => {
    const { url, sizeBytes } = await uploadImage(await createPhoto("jpeg"));

    expect(await downloadContent(url)).toHaveLength(sizeBytes);
  });

  it("gets a smaller thumbnail of the same aspect ratio", async () => {
    const { thumbnailUrl } = await uploadImage(await createImage("png", 2000, 1000));

    expect(await downloadMetadata(thumbnailUrl)).toMatchObject({ width: 800, height: 400 });
  });
});
