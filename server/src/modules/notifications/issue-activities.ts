import { eq, sql } from "drizzle-orm";
import type { Executor } from "../../database/client.js";
import { definePreparedQuery, getFirstRow } from "../../database/queries.js";
import { columns } from "../../database/schema/index.js";
import { getUser } from "../users/users.service.js";
import type { Activity } from "./create-notifications.js";

/** The fields whose change notifies. A field that did not change is undefined. */
interface IssueChanges {
  assigneeId?: string | null;
  columnId?: string;
  dueDate?: string | null;
}

const selectColumnName = definePreparedQuery("select_column_name", (executor) =>
  executor
    .select({ name: columns.name })
    .from(columns)
    .where(eq(columns.id, sql.placeholder("columnId"))),
);

export async function listIssueActivities(
  executor: Executor,
  { assigneeId, columnId, dueDate }: IssueChanges,
): Promise<Activity[]> {
  const activities: Activity[] = [];
  if (assigneeId) {
    const { displayName } = await getUser(executor, assigneeId);
    activities.push(
      { event: "assigned", recipientIds: [assigneeId] },
      { event: "assigned", detail: displayName },
    );
  }
  if (columnId) {
    const column = getFirstRow(await selectColumnName(executor).execute({ columnId }));
    activities.push({ event: "status_changed", detail: column.name });
  }
  if (dueDate !== undefined) activities.push({ event: "due_changed", detail: dueDate });
  return activities;
}
