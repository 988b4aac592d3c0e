import { and, between, eq, ne, sum, type SQL } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { getFirstRow } from "../../database/queries.js";
import { projects, timeEntries, users } from "../../database/schema/index.js";
import { ApiError, createIdConflictError, createNotFoundError } from "../../http/errors.js";
import type { CreateResult } from "../../http/route.js";
import { LIMITS } from "../../limits.js";
import type { Caller } from "../auth/authentication.js";
import { assertProjectMember } from "../projects/membership.js";
import type { DateRange, NewTimeEntry, TimeEntry, TimeEntryPatch } from "./time-entries.schemas.js";

export function listTimeEntries(
  { database }: Context,
  caller: Caller,
  { startDate, endDate }: DateRange,
): Promise<TimeEntry[]> {
  return selectOwnEntries(database, caller, between(timeEntries.date, startDate, endDate));
}

export function createTimeEntry(
  { database }: Context,
  caller: Caller,
  newEntry: NewTimeEntry,
): Promise<CreateResult<TimeEntry>> {
  const { id, projectId } = newEntry;
  return database.transaction(async (transaction) => {
    await lockTimesheet(transaction, caller);
    const [storedEntry] = await selectOwnEntries(transaction, caller, eq(timeEntries.id, id));
    if (storedEntry) return { record: storedEntry, isCreated: false };
    assertProjectMember(caller, projectId);
    await assertWithinDailyLimit(transaction, caller, newEntry);

    const insertedRows = await transaction
      .insert(timeEntries)
      .values({ ...newEntry, userId: caller.userId })
      .onConflictDoNothing()
      .returning({ id: timeEntries.id });
    if (insertedRows.length === 0) throw createIdConflictError(id);
    return { record: await getOwnEntry(transaction, caller, id), isCreated: true };
  });
}

export function updateTimeEntry(
  { database }: Context,
  caller: Caller,
  id: string,
  patch: TimeEntryPatch,
): Promise<TimeEntry> {
  return database.transaction(async (transaction) => {
    await lockTimesheet(transaction, caller);
    const storedEntry = await getOwnEntry(transaction, caller, id);
    const { projectId, date, minutes, note } = { ...storedEntry, ...patch };
    // An entry stays editable after its author has left the project.
    if (projectId !== storedEntry.projectId) assertProjectMember(caller, projectId);
    await assertWithinDailyLimit(transaction, caller, { id, date, minutes });

    await transaction
      .update(timeEntries)
      .set({ projectId, date, minutes, note })
      .where(eq(timeEntries.id, id));
    return getOwnEntry(transaction, caller, id);
  });
}

export async function deleteTimeEntry(
  { database }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const deletedRows = await database
    .delete(timeEntries)
    .where(and(eq(timeEntries.id, id), eq(timeEntries.userId, caller.userId)))
    .returning({ id: timeEntries.id });
  if (deletedRows.length === 0) throw createNotFoundError("timeEntryId", id);
}

/** Serialises one user's writes, so that concurrent requests cannot both pass the daily limit. */
async function lockTimesheet(transaction: Executor, { userId }: Caller): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
}

async function assertWithinDailyLimit(
  transaction: Executor,
  { userId }: Caller,
  { id, date, minutes }: Pick<TimeEntry, "id" | "date" | "minutes">,
): Promise<void> {
  const { otherMinutes } = getFirstRow(
    await transaction
      .select({ otherMinutes: sum(timeEntries.minutes) })
      .from(timeEntries)
      .where(
        and(eq(timeEntries.userId, userId), eq(timeEntries.date, date), ne(timeEntries.id, id)),
      ),
  );
  const remainingMinutes = LIMITS.minutesPerDay - Number(otherMinutes ?? 0);
  if (minutes > remainingMinutes) {
    throw new ApiError(
      "daily_limit_exceeded",
      `minutes ${minutes} exceeds the ${remainingMinutes} minutes that remain on date ${date}`,
      { remainingMinutes },
    );
  }
}

async function getOwnEntry(executor: Executor, caller: Caller, id: string): Promise<TimeEntry> {
  const [entry] = await selectOwnEntries(executor, caller, eq(timeEntries.id, id));
  if (!entry) throw createNotFoundError("timeEntryId", id);
  return entry;
}

function selectOwnEntries(
  executor: Executor,
  { userId }: Caller,
  condition: SQL,
): Promise<TimeEntry[]> {
  return executor
    .select({
      id: timeEntries.id,
      projectId: timeEntries.projectId,
      projectKey: projects.key,
      projectName: projects.name,
      date: timeEntries.date,
      minutes: timeEntries.minutes,
      note: timeEntries.note,
      createdAt: timeEntries.createdAt,
    })
    .from(timeEntries)
    .innerJoin(projects, eq(projects.id, timeEntries.projectId))
    .where(and(eq(timeEntries.userId, userId), condition))
    .orderBy(timeEntries.date, timeEntries.createdAt, timeEntries.id);
}
