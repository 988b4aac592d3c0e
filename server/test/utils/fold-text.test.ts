import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { foldText } from "../../src/utils/fold-text.js";

const letterArbitrary = fc.constantFrom(..."aZ9 _%'’äÜßẞéÉñıIİiσςΣжЖǅﬁ報🚀");
const textArbitrary = fc.string({ unit: letterArbitrary });

describe("foldText", () => {
  it("ignores case", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(foldText(text.toUpperCase())).toBe(foldText(text));
        expect(foldText(text.toLowerCase())).toBe(foldText(text));
      }),
    );
  });

  it("ignores Unicode composition", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(foldText(text.normalize("NFD"))).toBe(foldText(text));
      }),
    );
  });

  it("keeps a substring a substring", () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, term, suffix) => {
        expect(foldText(prefix + term + suffix)).toContain(foldText(term));
      }),
    );
  });

  it("keeps accented letters distinct", () => {
    expect(foldText("schön")).not.toBe(foldText("schon"));
  });
});
