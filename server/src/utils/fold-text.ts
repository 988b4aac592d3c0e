/**
 * Maps texts that differ only in case, Unicode composition or quote style to the same string.
 * It runs here and not in SQL, where case folding depends on the database's locale.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize("NFC")
      // Both conversions are needed to unify ß, ẞ and SS, and the two lower-case sigmas.
      .toLowerCase()
      .toUpperCase()
      // The combining dot that lower-casing İ leaves behind.
      .replaceAll("\u0307", "")
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
  );
}
