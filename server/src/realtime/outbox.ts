import type { Context } from "../context.js";
import type { Executor } from "../database/client.js";
import { listActiveMemberIds } from "../modules/projects/membership.js";
import type { EventName, EventPayload } from "./events.js";

/** Collects the events of a transaction. They are published only if it commits. */
export interface Outbox {
  addProjectEvent<Name extends EventName>(
    projectId: string,
    name: Name,
    payload: EventPayload<Name>,
  ): void;
  addUserEvent<Name extends EventName>(
    userId: string,
    name: Name,
    payload: EventPayload<Name>,
  ): void;
}

interface PendingEvent {
  audience: { projectId: string } | { userId: string };
  name: EventName;
  payload: EventPayload<EventName>;
}

/** Runs `write` in a transaction, and publishes the events that it added after the commit. */
export async function runTransaction<Result>(
  { database, publisher }: Context,
  write: (transaction: Executor, outbox: Outbox) => Promise<Result>,
): Promise<Result> {
  const pendingEvents: PendingEvent[] = [];
  const outbox: Outbox = {
    addProjectEvent: (projectId, name, payload) =>
      pendingEvents.push({ audience: { projectId }, name, payload }),
    addUserEvent: (userId, name, payload) =>
      pendingEvents.push({ audience: { userId }, name, payload }),
  };

  const { result, events } = await database.transaction(async (transaction) => ({
    result: await write(transaction, outbox),
    events: await resolveRecipients(transaction, pendingEvents),
  }));
  for (const { userIds, name, payload } of events) publisher.publish(userIds, name, payload);
  return result;
}

async function resolveRecipients(transaction: Executor, pendingEvents: PendingEvent[]) {
  const events = [];
  for (const { audience, name, payload } of pendingEvents) {
    const userIds =
      "userId" in audience
        ? [audience.userId]
        : await listActiveMemberIds(transaction, audience.projectId);
    events.push({ userIds, name, payload });
  }
  return events;
}
