import { describeError, type ApiError } from "@/api/errors";
import { formatWeekdayDate } from "@/utils/dates";

import { formatDuration } from "./duration";

export function describeDailyLimit(remainingMinutes: number, date: string): string {
  const day = formatWeekdayDate(date);
  if (remainingMinutes <= 0) return `No time is left on ${day}. It already has 24 hours.`;
  return `Only ${formatDuration(remainingMinutes)} is left on ${day}. A day has 24 hours.`;
}

/** Returns, in the user's words, why an entry for date was not stored. */
export function describeEntryError(error: ApiError, date: string): string {
  const { remainingMinutes } = error;
  return remainingMinutes === undefined
    ? describeError(error)
    : describeDailyLimit(remainingMinutes, date);
}
