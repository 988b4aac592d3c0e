import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { z } from "zod";
import { ApiError } from "../../src/http/errors.js";
import { cursorTimestampSchema, decodeCursor, encodeCursor } from "../../src/http/pagination.js";

const sortKeySchema = z.tuple([z.int(), cursorTimestampSchema, z.string()]);
const dateArbitrary = fc.date({
  min: new Date(0),
  max: new Date("9999-12-31"),
  noInvalidDate: true,
});
const sortKeyArbitrary = fc.tuple(fc.integer(), dateArbitrary, fc.string({ unit: "binary" }));

describe("cursors", () => {
  it("decodes the sort key that was encoded", () => {
    fc.assert(
      fc.property(sortKeyArbitrary, ([rank, date, id]) => {
        expect(decodeCursor(encodeCursor([rank, date, id]), sortKeySchema)).toEqual([
          rank,
          date.toISOString(),
          id,
        ]);
      }),
    );
  });

  it("needs no escaping in a URL", () => {
    fc.assert(
      fc.property(sortKeyArbitrary, (sortKey) => {
        expect(encodeCursor(sortKey)).toMatch(/^[\w-]+$/);
      }),
    );
  });

  it("throws an ApiError for arbitrary text and arbitrary encoded JSON", () => {
    const encodedJson = fc.json().map((json) => Buffer.from(json).toString("base64url"));
    fc.assert(
      fc.property(fc.oneof(fc.string(), encodedJson), (cursor) => {
        expect(() => decodeCursor(cursor, sortKeySchema)).toThrow(ApiError);
      }),
    );
  });
});
