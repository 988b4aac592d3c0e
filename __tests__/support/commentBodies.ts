import fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

/** Joins strings and `{ userId, label }` mentions into a comment body. */
export function createBody(parts) {
  const body = { text: "", mentions: [] };
  for (const part of parts) {
    const start = body.text.length;
    body.text += part.label ?? part;
    if (part.userId) body.mentions.push({ userId: part.userId, start, end: body.text.length });
  }
  return body;
}

const FRAGMENTS = [
  ...[" ", "  ", "\n", "\n\n", "@", "@Pat", "&amp;", "<b>", "</p>", '"', "'", "(", ")", "."],
  ...["https://example.com/?a=1&b=2", "www.", "田中", "Ошибка", "👩‍💻"],
];

export const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ maxLength: 4 })), { maxLength: 5 })
  .map((fragments) => fragments.join(""));

const mentionArbitrary = fc.constantFrom(
  { userId: "pat-1", label: "@Pat O'Brien" },
  { userId: "pat-2", label: "@Pat O'Brien" },
  { userId: "team", label: "@R&D <team>" },
  { userId: "aiko", label: "@田中 愛子" },
);

export const bodyArbitrary = fc
  .array(fc.oneof(textArbitrary, mentionArbitrary), { maxLength: 6 })
  .map(createBody);
