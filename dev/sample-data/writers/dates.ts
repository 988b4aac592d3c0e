import { addDays, formatISO } from "date-fns";

/** Returns the local date `dayCount` days after `date`, as YYYY-MM-DD. */
export function formatDateAfter(date: Date, dayCount: number): string {
  return formatISO(addDays(date, dayCount), { representation: "date" });
}
