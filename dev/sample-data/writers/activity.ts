import { addSeconds, parseISO, startOfISOWeek, subMinutes } from "date-fns";

import * as schema from "../../../server/src/database/schema";
import { ISSUES } from "../content/issues";
import { NOTIFICATIONS, UNREAD_NOTIFICATION_COUNT } from "../content/notifications";
import { TIME_ENTRIES_BY_WEEK } from "../content/time-entries";
import { getSampleId } from "../sample-id";
import { formatDateAfter } from "./dates";
import type { SeedContext } from "./types";

const MAYA_ID = getSampleId("user", "maya");

export async function insertNotifications({ transaction, now }: SeedContext): Promise<void> {
  await transaction.insert(schema.notifications).values(
    NOTIFICATIONS.map(({ issueKey, actor, event, minutesAgo }, index) => ({
      id: getSampleId("notification", index),
      userId: MAYA_ID,
      issueId: getSampleId("issue", issueKey),
      commentId: ["commented", "mentioned"].includes(event)
        ? getSampleId("comment", issueKey, minutesAgo)
        : null,
      actorId: getSampleId("user", actor),
      event,
      detail: getNotificationDetail(issueKey, event, now),
      readAt: index < UNREAD_NOTIFICATION_COUNT ? null : now,
      createdAt: subMinutes(now, minutesAgo),
    })),
  );
}

function getNotificationDetail(issueKey: string, event: string, now: Date): string | undefined {
  const issue = ISSUES.find(({ key }) => key === issueKey);
  if (event === "status_changed") return issue?.columnName;
  if (event === "due_changed" && issue?.dueInDays !== undefined)
    return formatDateAfter(now, issue.dueInDays);
  return undefined;
}

/** Leaves out the entries of the current week that would be dated after today. */
export async function insertTimeEntries({ transaction, now }: SeedContext): Promise<void> {
  const rows = TIME_ENTRIES_BY_WEEK.flatMap((entries, weeksAgo) =>
    entries.map(([weekdayIndex, projectKey, minutes, note], index) => {
      const date = formatDateAfter(startOfISOWeek(now), weekdayIndex - 7 * weeksAgo);
      return {
        id: getSampleId("time-entry", weeksAgo, index),
        userId: MAYA_ID,
        projectId: getSampleId("project", projectKey),
        date,
        minutes,
        note,
        createdAt: addSeconds(parseISO(date), index),
      };
    }),
  );
  const today = formatDateAfter(now, 0);
  await transaction.insert(schema.timeEntries).values(rows.filter(({ date }) => date <= today));
}
