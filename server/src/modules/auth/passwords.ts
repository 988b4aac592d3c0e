import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they compose accented letters, so both functions normalise them.

/** Uses argon2id with the library's default cost, which follows OWASP's recommendation. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFC"));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize("NFC"));
}
