import type { Username } from "../logins";
import { DAY, HOUR } from "./durations";
import type { IssueKey } from "./types";

interface SampleNotification {
  issueKey: IssueKey;
  actor: Username;
  event: "assigned" | "status_changed" | "commented" | "mentioned" | "due_changed";
  /** For commented and mentioned, equal to the minutesAgo of the comment. */
  minutesAgo: number;
}

/** The newest notifications are unread. */
export const UNREAD_NOTIFICATION_COUNT = 3;

/** Maya's notifications, newest first. */
export const NOTIFICATIONS: SampleNotification[] = [
  { issueKey: "OPS-42", actor: "dev", event: "mentioned", minutesAgo: 2 * HOUR },
  { issueKey: "WEB-118", actor: "priya", event: "assigned", minutesAgo: 3 * HOUR },
  { issueKey: "OPS-37", actor: "lena", event: "status_changed", minutesAgo: 5 * HOUR },
  { issueKey: "APP-31", actor: "jonas", event: "commented", minutesAgo: DAY },
  { issueKey: "APP-7", actor: "priya", event: "due_changed", minutesAgo: DAY + 95 },
  { issueKey: "OPS-29", actor: "dev", event: "status_changed", minutesAgo: DAY + 190 },
  { issueKey: "OPS-37", actor: "tomas", event: "mentioned", minutesAgo: 3 * DAY },
  { issueKey: "OPS-35", actor: "aiko", event: "commented", minutesAgo: 4 * DAY },
  { issueKey: "OPS-42", actor: "dev", event: "assigned", minutesAgo: 5 * DAY },
  { issueKey: "APP-7", actor: "lena", event: "commented", minutesAgo: 6 * DAY },
];
