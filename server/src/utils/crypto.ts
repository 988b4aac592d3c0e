import { createHash, hkdfSync, randomBytes, randomInt } from "node:crypto";

/** Without 0, 1, i, l and o, which are easily confused on paper. */
const READABLE_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz";

/** Returns a code such as `7kq2-mx4d-9tbe`, for a person to type. Each group holds about 20 bits. */
export function generateReadableCode(groupCount: number): string {
  return Array.from({ length: groupCount }, () => "xxxx")
    .join("-")
    .replaceAll("x", () => READABLE_ALPHABET.charAt(randomInt(READABLE_ALPHABET.length)));
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For random values only. Passwords need the slow hash of `hashPassword`. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Returns a 256-bit key that is independent of the keys of every other `purpose`. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync("sha256", secretKey, "", purpose, 32));
}
