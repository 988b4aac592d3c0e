import fc from "fast-check";

import { formatWeekRange, sumMinutes, summarizeWeek } from "@/modules/timesheet/week";
import { getPaletteColor } from "@/styles/palette";

import { createTimeEntry } from "../../support/timeEntryRoutes";

const PARAMETERS = { seed: 20270111, numRuns: 100 };
const WEEK_START = "2027-01-11";

describe("summarizeWeek", () => {
  it.each([
    ["2026-10-19", "2026-10", [19, 20, 21, 22, 23, 24, 25]],
    ["2027-03-22", "2027-03", [22, 23, 24, 25, 26, 27, 28]],
  ])("has seven distinct days in Berlin's clock-change week of %s", (weekStart, month, days) => {
    setTimeZone("Europe/Berlin");

    const dates = summarizeWeek(weekStart, []).days.map(({ date }) => date);

    expect(dates).toEqual(days.map((day) => `${month}-${day}`));
  });

  it("gives the same total by day, by project and by bar segment", () => {
    const entryFields = fc.record({
      projectId: fc.constantFrom("a", "b", "c"),
      date: fc.integer({ min: 11, max: 17 }).map((day) => `2027-01-${day}`),
      minutes: fc.integer({ min: 1, max: 1440 }),
    });
    const property = fc.property(fc.array(entryFields), (fieldSets) => {
      const entries = fieldSets.map((fields, index) => createTimeEntry(index, fields));
      const { minutes, days, projects } = summarizeWeek(WEEK_START, entries);
      const segments = days.flatMap((day) => day.projects);
      expect([days, projects, segments].map(sumMinutes)).toEqual([minutes, minutes, minutes]);
    });
    fc.assert(property, PARAMETERS);
  });

  it("gives each project a colour of its own, also with more projects than palette colours", () => {
    const projectIdSets = fc.uniqueArray(fc.uuid(), { maxLength: 30, size: "max" });
    const property = fc.property(projectIdSets, (projectIds) => {
      const entries = projectIds.map((projectId, index) => createTimeEntry(index, { projectId }));
      const colors = summarizeWeek(WEEK_START, entries).projects.map(({ color }) => color);
      expect(new Set(colors).size).toBe(projectIds.length);
    });
    fc.assert(property, PARAMETERS);
  });

  it("gives a project the colour of its badge when no other project has it", () => {
    const [project] = summarizeWeek(WEEK_START, [createTimeEntry(1)]).projects;

    expect(project.color).toBe(getPaletteColor(project.id));
  });
});

it.each([
  ["2027-01-11", "Jan 11 – 17"],
  ["2027-03-29", "Mar 29 – Apr 4"],
  ["2026-10-19", "Oct 19 – 25, 2026"],
  ["2027-12-27", "Dec 27 – Jan 2, 2028"],
])("formats the week of %s as %s", (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart, "2027-01-14")).toBe(expectedText);
});
