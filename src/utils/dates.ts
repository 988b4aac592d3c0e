// A calendar date is a YYYY-MM-DD string without a time zone. A timestamp is an ISO 8601 instant.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

type DueDateDescription = { label: string; tone: "danger" | "warning" | "neutral" };

const MINUTES_PER_DAY = 24 * 60;

/** Returns the calendar date on which date falls in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Returns local midnight. `new Date(calendarDate)` is UTC: the previous day in the Americas. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Negative if endDate is before startDate. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns the Monday of the week that contains calendarDate. */
export function getWeekStart(calendarDate: string): string {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(calendarDate)));
}

/** Formats with a date-fns pattern, such as "EEE". */
export function formatCalendarDate(calendarDate: string, pattern: string): string {
  return format(parseCalendarDate(calendarDate), pattern);
}

/** "Jan 22", or "Jan 22, 2028" outside the year of today. */
export function formatShortDate(calendarDate: string, today = toCalendarDate(new Date())): string {
  const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(calendarDate, isCurrentYear ? "MMM d" : "MMM d, yyyy");
}

/** "Thu, Jan 14". */
export function formatWeekdayDate(calendarDate: string, today?: string): string {
  return `${formatCalendarDate(calendarDate, "EEE")}, ${formatShortDate(calendarDate, today)}`;
}

/** "Today", "Yesterday" or "Wednesday, Jan 13". */
export function formatDayHeading(calendarDate: string, today: string): string {
  if (calendarDate === today) return "Today";
  if (calendarDate === addCalendarDays(today, -1)) return "Yesterday";
  return `${formatCalendarDate(calendarDate, "EEEE")}, ${formatShortDate(calendarDate, today)}`;
}

/** "9:30" or "16:40". Accepts a timestamp or milliseconds since the epoch. */
export function formatTime(timestamp: string | number): string {
  return format(new Date(timestamp), "H:mm");
}

/** "now", "5m", "2h", "3d", and the date from seven days on. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return "now";
  if (minuteCount < 60) return `${minuteCount}m`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / 60)}h`;
  if (minuteCount < 7 * MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_DAY)}d`;
  return formatShortDate(toCalendarDate(date), toCalendarDate(now));
}

/** A done issue is never late or urgent, so it gets the plain date. */
export function describeDueDate(
  dueDate: string,
  today: string,
  isDone = false,
): DueDateDescription {
  const dayCount = countDaysBetween(today, dueDate);
  if (isDone || dayCount > 6) return { label: formatShortDate(dueDate, today), tone: "neutral" };
  if (dayCount > 1) return { label: formatCalendarDate(dueDate, "EEE"), tone: "neutral" };
  if (dayCount === 1) return { label: "Tomorrow", tone: "neutral" };
  if (dayCount === 0) return { label: "Today", tone: "warning" };
  return { label: dayCount === -1 ? "1 day late" : `${-dayCount} days late`, tone: "danger" };
}
