import sharp, { type FormatEnum } from "sharp";

/** Written into the location metadata of `createPhoto`, so that a test can search the bytes. */
export const LOCATION_MARKER = "LOCATION-MARKER";

export const PDF_CONTENT = Buffer.from("%PDF-1.7\n%\xe2\xe3\xcf\xd3\n%%EOF\n", "latin1");
export const EXECUTABLE_CONTENT = createBinaryFile("\x7fELF");
export const COMPOUND_FILE_CONTENT = createBinaryFile("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1");

function createBinaryFile(signature: string) {
  return Buffer.concat([Buffer.from(signature, "latin1"), Buffer.alloc(4096)]);
}

/** The header of an ISO media file: `brand` is "qt  " for QuickTime and "isom" for MP4. */
export function createIsoMediaFile(brand: string) {
  return createBinaryFile(`\0\0\0\x14ftyp${brand}\0\0\0\0${brand}`);
}

function createCanvas(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export function createImage(format: keyof FormatEnum = "png", width = 40, height = 20) {
  return createCanvas(width, height).toFormat(format).toBuffer();
}

/** A portrait photo as a phone stores it: 40 × 20 pixels, an orientation tag and a location. */
export function createPhoto(format: keyof FormatEnum | "avif") {
  return createCanvas(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSMapDatum: LOCATION_MARKER } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${LOCATION_MARKER}</x:xmpmeta>`)
    .toFormat(format)
    .toBuffer();
}

/** sharp cannot encode HEIC. AVIF has the same container, so only its brand is replaced. */
export async function createHeicPhoto() {
  const avif = await createPhoto("avif");
  return Buffer.from(avif.toString("latin1").replaceAll("avif", "heic"), "latin1");
}
