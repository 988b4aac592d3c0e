import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { Secret, TOTP } from "otpauth";
import { deriveKey } from "../../utils/crypto.js";

const CIPHER = "aes-256-gcm";
const KEY_PURPOSE = "totp-secret";
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** Returns a random secret in base32. */
export function generateTotpSecret(): string {
  return new Secret().base32;
}

export function createOtpauthUri(secret: string, accountName: string): string {
  return new TOTP({ issuer: "Tessera", label: accountName, secret }).toString();
}

export function isTotpCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

/** Returns the time step of `code` if it is the current step or, for clock drift, an adjacent one. */
export function findTotpStep(secret: string, code: string): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? undefined : totp.counter({ timestamp }) + stepOffset;
}

export function encryptTotpSecret(secretKey: string, secret: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey, KEY_PURPOSE), iv);
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString("base64url");
}

export function decryptTotpSecret(secretKey: string, encryptedSecret: string): string {
  const bytes = Buffer.from(encryptedSecret, "base64url");
  const decipher = createDecipheriv(
    CIPHER,
    deriveKey(secretKey, KEY_PURPOSE),
    bytes.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    throw new Error("Cannot decrypt a TOTP secret: it was encrypted with a different SECRET_KEY");
  }
}
