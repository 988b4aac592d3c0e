import fc from "fast-check";

import {
  addCalendarDays,
  countDaysBetween,
  describeDueDate,
  formatDayHeading,
  formatRelativeTime,
  formatShortDate,
  getWeekStart,
  parseCalendarDate,
  toCalendarDate,
} from "@/utils/dates";

const MONDAY = "2027-01-11";
const MILLISECONDS_PER_DAY = 86_400_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const getUtcDate = (epochDay) =>
  new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
const epochDays = fc.integer({ min: 18_000, max: 30_000 });
const dayCounts = fc.integer({ min: -800, max: 800 });

// Santiago skips midnight when daylight saving time starts.
describe.each(["America/Los_Angeles", "Pacific/Auckland", "America/Santiago"])(
  "in %s",
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    it.each([0, 23])("reads 1 March at %d:30 as 1 March", (hour) => {
      expect(toCalendarDate(new Date(2027, 2, 1, hour, 30))).toBe("2027-03-01");
    });

    it("displays 2027-03-01 as Mar 1", () => {
      expect(formatShortDate("2027-03-01", MONDAY)).toBe("Mar 1");
    });

    it("round-trips every calendar date", () => {
      fc.assert(
        fc.property(epochDays.map(getUtcDate), (date) => {
          expect(toCalendarDate(parseCalendarDate(date))).toBe(date);
        }),
        { ...PROPERTY_OPTIONS, examples: [["2027-09-05"]] },
      );
    });

    it("adds days as UTC arithmetic does", () => {
      fc.assert(
        fc.property(epochDays, dayCounts, (epochDay, dayCount) => {
          expect(addCalendarDays(getUtcDate(epochDay), dayCount)).toBe(
            getUtcDate(epochDay + dayCount),
          );
        }),
        PROPERTY_OPTIONS,
      );
    });

    it("counts whole days across daylight saving changes", () => {
      fc.assert(
        fc.property(epochDays, dayCounts, (epochDay, dayCount) => {
          expect(countDaysBetween(getUtcDate(epochDay), getUtcDate(epochDay + dayCount))).toBe(
            dayCount,
          );
        }),
        PROPERTY_OPTIONS,
      );
    });

    it("starts each week on the preceding Monday", () => {
      fc.assert(
        fc.property(epochDays, (epochDay) => {
          // Epoch day 0 is a Thursday, three days after a Monday.
          expect(getWeekStart(getUtcDate(epochDay))).toBe(
            getUtcDate(epochDay - ((epochDay + 3) % 7)),
          );
        }),
        PROPERTY_OPTIONS,
      );
    });
  },
);

describe("describeDueDate", () => {
  it.each([
    ["2027-01-09", "2 days late", "danger"],
    ["2027-01-10", "1 day late", "danger"],
    ["2027-01-11", "Today", "warning"],
    ["2027-01-12", "Tomorrow", "neutral"],
    ["2027-01-17", "Sun", "neutral"],
    ["2027-01-18", "Jan 18", "neutral"],
    ["2028-01-18", "Jan 18, 2028", "neutral"],
  ])("describes %s as %s", (dueDate, label, tone) => {
    expect(describeDueDate(dueDate, MONDAY)).toEqual({ label, tone });
  });

  it("never marks a done issue as late or urgent", () => {
    fc.assert(
      fc.property(dayCounts, (dayCount) => {
        expect(describeDueDate(addCalendarDays(MONDAY, dayCount), MONDAY, true).tone).toBe(
          "neutral",
        );
      }),
      { ...PROPERTY_OPTIONS, examples: [[0]] },
    );
  });
});

describe("formatRelativeTime", () => {
  const now = new Date(2027, 0, 11, 12);

  it.each([
    [-5, "now"],
    [0, "now"],
    [59, "59m"],
    [60, "1h"],
    [1439, "23h"],
    [1440, "1d"],
    [7 * 1440, "Jan 4"],
  ])("formats %d minutes ago as %s", (minuteCount, expectedText) => {
    const timestamp = new Date(now.getTime() - minuteCount * 60_000).toISOString();
    expect(formatRelativeTime(timestamp, now)).toBe(expectedText);
  });
});

describe("formatDayHeading", () => {
  it.each([
    ["2027-01-11", "Today"],
    ["2027-01-10", "Yesterday"],
    ["2027-01-06", "Wednesday, Jan 6"],
  ])("formats %s as %s", (date, expectedText) => {
    expect(formatDayHeading(date, MONDAY)).toBe(expectedText);
  });
});
