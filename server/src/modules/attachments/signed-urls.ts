import { createHmac, timingSafeEqual } from "node:crypto";
import { deriveKey } from "../../utils/crypto.js";
import type { ContentQuery, ContentVariant } from "./attachments.schemas.js";

const MIN_LIFETIME_SECONDS = 60 * 60;
/** Expiry is rounded up to this step, so that a refetch returns the same URL and no image reloads. */
const EXPIRY_STEP_SECONDS = 15 * 60;

export function getUrlExpiry(): Date {
  const stepCount = Math.ceil((Date.now() / 1000 + MIN_LIFETIME_SECONDS) / EXPIRY_STEP_SECONDS);
  return new Date(stepCount * EXPIRY_STEP_SECONDS * 1000);
}

/** Returns a path relative to the API's base URL. It needs no access token until `expiresAt`. */
export function signContentUrl(
  secretKey: string,
  attachmentId: string,
  variant: ContentVariant,
  expiresAt: Date,
): string {
  const expires = Math.floor(expiresAt.getTime() / 1000);
  const signature = computeSignature(secretKey, attachmentId, variant, expires);
  const query = `variant=${variant}&expires=${expires}&signature=${signature}`;
  return `/attachments/${attachmentId}/content?${query}`;
}

export function isValidContentUrl(
  secretKey: string,
  attachmentId: string,
  { variant, expires, signature }: ContentQuery,
): boolean {
  const expected = Buffer.from(computeSignature(secretKey, attachmentId, variant, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && expires * 1000 > Date.now();
}

function computeSignature(
  secretKey: string,
  attachmentId: string,
  variant: ContentVariant,
  expires: number,
): string {
  return createHmac("sha256", deriveKey(secretKey, "attachment-url"))
    .update(`${attachmentId}:${variant}:${expires}`)
    .digest("base64url");
}
