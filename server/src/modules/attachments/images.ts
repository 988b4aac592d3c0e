import { readFile, writeFile } from "node:fs/promises";
import sharp, { type Metadata, type SharpOptions } from "sharp";

export const THUMBNAIL_MIME_TYPE = "image/webp";
const THUMBNAIL_SIZE_PIXELS = 800;

/** The pixel limit bounds the memory of one decode and admits a 50-megapixel photo. */
const DECODE_OPTIONS: SharpOptions = {
  autoOrient: true,
  failOn: "truncated",
  limitInputPixels: 64_000_000,
};

/** An Exif block is this identifier followed by a TIFF structure. */
const EXIF_IDENTIFIER = "Exif\0\0";
const EMPTY_TIFF = Buffer.from("49492a0008000000000000000000", "hex");

// Each file is read once and then rewritten or deleted, so a cache would only serve stale headers.
sharp.cache(false);

interface ImageSize {
  width: number;
  height: number;
}

/** Rewrites the image without its metadata. An image that has none keeps its bytes. */
export async function removeLocationData(filePath: string): Promise<void> {
  const metadata = await readMetadata(filePath);
  if (!metadata || !canHoldLocation(metadata)) return;

  const content =
    (await reencodeImage(filePath, metadata)) ?? eraseMetadata(await readFile(filePath), metadata);
  await writeFile(filePath, content);
}

/** Writes an upright thumbnail and returns the original's upright size, or null if undecodable. */
export async function createThumbnail(
  filePath: string,
  thumbnailPath: string,
): Promise<ImageSize | null> {
  const image = sharp(filePath, DECODE_OPTIONS);
  const thumbnail = await image
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer()
    .catch(() => null);
  if (!thumbnail) return null;

  await writeFile(thumbnailPath, thumbnail);
  return (await image.metadata()).autoOrient;
}

function readMetadata(filePath: string): Promise<Metadata | null> {
  return sharp(filePath, { failOn: "none", limitInputPixels: false })
    .metadata()
    .catch(() => null);
}

/** A TIFF file keeps GPS tags in its own directories, which sharp does not report. */
function canHoldLocation({ format, exif, xmp, iptc, comments }: Metadata): boolean {
  return format === "tiff" || Boolean(exif ?? xmp ?? iptc ?? comments);
}

/** Returns null for HEIC, which sharp cannot decode, for AVIF, which is slow, and on failure. */
async function reencodeImage(filePath: string, { format }: Metadata): Promise<Buffer | null> {
  if (format === "heif") return null;

  return sharp(filePath, { ...DECODE_OPTIONS, animated: true })
    .keepIccProfile()
    .jpeg({ quality: 90, force: false })
    .webp({ quality: 90, force: false })
    .tiff({ compression: "deflate", force: false })
    .toBuffer()
    .catch(() => null);
}

/** Overwrites the metadata blocks in place, so that every offset in the container stays valid. */
function eraseMetadata(content: Buffer, { exif, xmp, iptc }: Metadata): Buffer {
  overwriteBlock(content, exif?.subarray(EXIF_IDENTIFIER.length), EMPTY_TIFF);
  overwriteBlock(content, xmp, Buffer.from(" "));
  overwriteBlock(content, iptc, Buffer.alloc(1));
  return content;
}

function overwriteBlock(content: Buffer, block: Buffer | undefined, pattern: Buffer): void {
  if (!block) return;
  const offset = content.indexOf(block);
  if (offset !== -1) content.fill(pattern, offset, offset + block.length);
}
