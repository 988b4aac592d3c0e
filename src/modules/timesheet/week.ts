import type { TimeEntry } from "@/api/generated";
import { assignDistinctColors, getPaletteColor } from "@/styles/palette";
import { addCalendarDays, formatCalendarDate, formatShortDate, getWeekStart } from "@/utils/dates";

export const DAYS_PER_WEEK = 7;

export type ProjectTotal = { id: string; name: string; color: string; minutes: number };

export type DaySummary = {
  date: string;
  minutes: number;
  /** Oldest first. */
  entries: TimeEntry[];
  /** In the order of the week's projects, so that every bar is stacked alike. */
  projects: ProjectTotal[];
};

export type WeekSummary = {
  minutes: number;
  /** Monday to Sunday. */
  days: DaySummary[];
  /** Largest total first. */
  projects: ProjectTotal[];
};

export function getWeekRange(date: string) {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
}

export function sumMinutes(entries: TimeEntry[]): number {
  return entries.reduce((total, { minutes }) => total + minutes, 0);
}

function sumProjectMinutes(entries: TimeEntry[], projectId: string) {
  return sumMinutes(entries.filter((entry) => entry.projectId === projectId));
}

function summarizeProjects(entries: TimeEntry[]): ProjectTotal[] {
  const namesById = new Map(entries.map((entry) => [entry.projectId, entry.projectName]));
  return [...assignDistinctColors([...namesById.keys()])]
    .map(([id, color]) => ({
      id,
      color,
      name: namesById.get(id) ?? "",
      minutes: sumProjectMinutes(entries, id),
    }))
    .sort((first, second) => second.minutes - first.minutes);
}

/** entries must belong to the week that begins on weekStart. */
export function summarizeWeek(weekStart: string, entries: TimeEntry[]): WeekSummary {
  const projects = summarizeProjects(entries);

  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(weekStart, dayIndex);
    const dayEntries = entries
      .filter((entry) => entry.date === date)
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    const dayProjects = projects
      .map((project) => ({ ...project, minutes: sumProjectMinutes(dayEntries, project.id) }))
      .filter(({ minutes }) => minutes > 0);
    return { date, minutes: sumMinutes(dayEntries), entries: dayEntries, projects: dayProjects };
  });

  return { minutes: sumMinutes(entries), days, projects };
}

/** "Jan 11 – 17", "Mar 29 – Apr 4", and with the year if the week ends outside that of today. */
export function formatWeekRange(weekStart: string, today: string): string {
  const { startDate, endDate } = getWeekRange(weekStart);
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const endText = formatShortDate(endDate, today);
  const startText = formatCalendarDate(startDate, "MMM d");
  return `${startText} – ${isOneMonth ? endText.replace(/^\S+ /, "") : endText}`;
}

export function getProjectColor(chartProjects: ProjectTotal[], projectId: string): string {
  return chartProjects.find(({ id }) => id === projectId)?.color ?? getPaletteColor(projectId);
}
