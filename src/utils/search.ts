export type TextRange = { start: number; end: number };

const ISSUE_KEY_PATTERN = /^[a-z]+-\d+$/i;

/** Folds case and curly quotes. The server folds titles and search terms by the same steps. */
export function foldText(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .toUpperCase()
    .replace(/\u0307/g, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns the upper-case key if the search term has the form of one, otherwise null. */
export function parseIssueKey(search: string): string | null {
  const term = search.trim();
  return ISSUE_KEY_PATTERN.test(term) ? term.toUpperCase() : null;
}

/** Returns the ranges of text that match search. Folding can change length: "ß" becomes "SS". */
export function findMatchRanges(text: string, search: string): TextRange[] {
  const foldedTerm = foldText(search.trim());
  if (foldedTerm === "") return [];

  // sourceRanges[i] is the character of text that produced code unit i of foldedText.
  const sourceRanges: TextRange[] = [];
  let foldedText = "";
  for (const { 0: character, index: start } of text.matchAll(/[^][\u0300-\u036f]*/gu)) {
    foldedText += foldText(character);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start, end: start + character.length });
    }
  }

  const ranges: TextRange[] = [];
  let matchIndex = foldedText.indexOf(foldedTerm);
  while (matchIndex !== -1) {
    const first = sourceRanges[matchIndex];
    const last = sourceRanges[matchIndex + foldedTerm.length - 1];
    if (first && last && first.start >= (ranges.at(-1)?.end ?? 0)) {
      ranges.push({ start: first.start, end: last.end });
    }
    matchIndex = foldedText.indexOf(foldedTerm, matchIndex + foldedTerm.length);
  }
  return ranges;
}
