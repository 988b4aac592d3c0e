import type { ListTimeEntriesApiArg, TimeEntry } from "@/api/generated";

import type { TimeEntryChange } from "./pendingTimeEntries.slice";

/** Returns the entries of a date range, in no particular order, with one change applied. */
export function applyChange(
  entries: TimeEntry[],
  { id, entry }: TimeEntryChange,
  { startDate, endDate }: ListTimeEntriesApiArg,
): TimeEntry[] {
  const otherEntries = entries.filter((other) => other.id !== id);
  const isInRange = entry !== null && entry.date >= startDate && entry.date <= endDate;
  return isInRange ? [...otherEntries, entry] : otherEntries;
}
