import { LIMITS } from "@/api/limits.generated";
import { formatCount } from "@/utils/plural";

type ParsedDuration = { minutes: number; error?: never } | { minutes?: never; error: string };

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

const HOUR_UNIT = "(?:h|hrs?|hours?)";
const MINUTE_UNIT = "(?:m|mins?|minutes?)";

/** Each pattern captures the hours, then the minutes. Either may be empty. */
const DURATION_PATTERNS = [
  /^(\d*) ?: ?(\d\d)$/,
  new RegExp(`^(\\d*\\.\\d+|\\d+\\.?) ?${HOUR_UNIT}?()$`),
  new RegExp(`^(\\d+) ?${HOUR_UNIT} ?(\\d+) ?${MINUTE_UNIT}?$`),
  new RegExp(`^()(\\d+) ?${MINUTE_UNIT}$`),
];

function normalizeDuration(text: string) {
  // NFKC turns the full-width digits and colon of East Asian keyboards into ASCII.
  const plainText = text.normalize("NFKC").toLowerCase().replace(",", ".").replace(/\s+/g, " ");
  const trimmedText = plainText.trim();
  // A whole number that is too large for hours, such as 45, can only be minutes.
  const isMinuteCount = /^\d+$/.test(trimmedText) && Number(trimmedText) > HOURS_PER_DAY;
  return isMinuteCount ? `${trimmedText}m` : trimmedText;
}

/** Reads "1:30", "1.5", "1,5", "1h 30m" and "90m". The error is in the user's words. */
export function parseDuration(text: string): ParsedDuration {
  const duration = normalizeDuration(text);
  if (duration === "") return { error: "Enter how long you worked." };

  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(duration)).find(Boolean);
  if (!match) return { error: "Enter a time such as 1:30, 1.5 or 90m." };

  const [, hourText = "", minuteText = ""] = match;
  if (hourText !== "" && Number(minuteText) >= MINUTES_PER_HOUR) {
    return { error: "Minutes go up to 59." };
  }
  const minutes = Math.round(Number(hourText) * MINUTES_PER_HOUR + Number(minuteText));
  if (minutes < 1) return { error: "Enter at least one minute." };
  if (minutes > LIMITS.minutesPerDay) return { error: "An entry can’t be longer than 24 hours." };
  return { minutes };
}

/** "1:30". */
export function formatDuration(minutes: number): string {
  const minuteText = String(minutes % MINUTES_PER_HOUR).padStart(2, "0");
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${minuteText}`;
}

/** "1 hour 30 minutes". Screen readers would read "1:30" as a time of day. */
export function describeDuration(minutes: number): string {
  const hourCount = Math.floor(minutes / MINUTES_PER_HOUR);
  const minuteCount = minutes % MINUTES_PER_HOUR;
  if (hourCount === 0) return formatCount(minuteCount, "minute");
  if (minuteCount === 0) return formatCount(hourCount, "hour");
  return `${formatCount(hourCount, "hour")} ${formatCount(minuteCount, "minute")}`;
}
