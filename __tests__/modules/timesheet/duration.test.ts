import fc from "fast-check";

import { describeDuration, formatDuration, parseDuration } from "@/modules/timesheet/duration";

const PARAMETERS = { seed: 20270111, numRuns: 300 };
const validMinutes = fc.integer({ min: 1, max: 1440 });

describe("parseDuration", () => {
  it.each(["1:30", "1.5", "1,5", "1h 30m", "90m", "90", "1h30", "1.5 H", " 01:30 ", "１：３０"])(
    "reads %j as 90 minutes",
    (text) => expect(parseDuration(text)).toEqual({ minutes: 90 }),
  );

  it.each([
    ["8", 480],
    ["24", 1440],
    ["25", 25],
    [":45", 45],
    [".25", 15],
    ["0,33", 20],
  ])("reads %j as %i minutes", (text, minutes) => expect(parseDuration(text)).toEqual({ minutes }));

  it.each([
    ["", "Enter how long you worked."],
    ["0:00", "Enter at least one minute."],
    ["1:75", "Minutes go up to 59."],
    ["24:01", "An entry can’t be longer than 24 hours."],
    ["1:5", "Enter a time such as 1:30, 1.5 or 90m."],
    ["-1", "Enter a time such as 1:30, 1.5 or 90m."],
    ["1:30:00", "Enter a time such as 1:30, 1.5 or 90m."],
  ])("rejects %j", (text, error) => expect(parseDuration(text)).toEqual({ error }));

  it.each([
    ["h:mm", formatDuration],
    ["words", describeDuration],
    ["minutes", (minutes) => `${minutes}m`],
    ["hours and minutes", (minutes) => `${Math.floor(minutes / 60)}h ${minutes % 60}m`],
    ["decimal hours", (minutes) => (minutes / 60).toFixed(2)],
    ["decimal hours with a comma", (minutes) => (minutes / 60).toFixed(2).replace(".", ",")],
  ])("reads every valid duration that is written in %s", (_notation, formatMinutes) => {
    const property = fc.property(validMinutes, (minutes) => {
      expect(parseDuration(formatMinutes(minutes))).toEqual({ minutes });
    });
    fc.assert(property, PARAMETERS);
  });

  it("returns an error or 1 to 1,440 whole minutes for any text", () => {
    const typedText = fc.string({ unit: fc.constantFrom(..."0123456789:., hm-e"), maxLength: 6 });
    const property = fc.property(fc.oneof(typedText, fc.string({ unit: "binary" })), (text) => {
      const { minutes, error } = parseDuration(text);
      return Boolean(error) || (Number.isInteger(minutes) && minutes >= 1 && minutes <= 1440);
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 2000 });
  });
});

it("formats a total of more than a day in hours", () => {
  expect(formatDuration(2405)).toBe("40:05");
});
