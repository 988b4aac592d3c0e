import fc from "fast-check";

import { findMatchRanges, foldText } from "@/utils/search";

function getHighlights(text, search) {
  return findMatchRanges(text, search).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ["Die Überprüfung läuft", "überprüfung", ["Überprüfung"]],
  ["Die U\u0308berpru\u0308fung", "überprüfung", ["U\u0308berpru\u0308fung"]],
  ["Ошибка входа", "ОШИБКА", ["Ошибка"]],
  ["Große Straße gesperrt", "STRASSE", ["Straße"]],
  ["Große Straße gesperrt", "gesperrt", ["gesperrt"]],
  ["We don't retry", "don’t", ["don't"]],
  ["Ship 🚀 now (v2.1)", "(v2.", ["(v2."]],
  ["Ship 🚀 now", "🚀", ["🚀"]],
  ["retry and retry", " retry ", ["retry", "retry"]],
  ["retryXcount", "retry_count", []],
])("highlights in %j the matches of %j", (text, search, expectedHighlights) => {
  expect(getHighlights(text, search)).toEqual(expectedHighlights);
});

it("highlights only text that contains the folded term, and finds every title that does", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."aAßsSİiıΣσς’' 🚀"), maxLength: 12 });
  const property = fc.property(texts, texts, (text, search) => {
    const foldedTerm = foldText(search.trim());
    const highlights = getHighlights(text, search);

    expect(highlights.length > 0).toBe(foldedTerm !== "" && foldText(text).includes(foldedTerm));
    for (const highlight of highlights) expect(foldText(highlight)).toContain(foldedTerm);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
