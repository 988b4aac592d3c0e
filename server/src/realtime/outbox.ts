import type { Context } from "../context.js";
import type { Executor } from "../database/client.js";
import { listActiveMemberIds } from "../modules/projects/membership.js";
import { publishMessages, type ChannelMessage } from "./channel.js";
import type { EventName, EventPayload } from "./events.js";
import { getUserRoom } from "./rooms.js";

/** Keeps a message within the size that the channel allows. */
const MAX_ROOMS_PER_MESSAGE = 150;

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

/** Runs `write` in a transaction, and publishes the events that it added with the commit. */
export function runTransaction<Result>(
  { database }: Context,
  write: (transaction: Executor, outbox: Outbox) => Promise<Result>,
): Promise<Result> {
  const pendingEvents: PendingEvent[] = [];
  const outbox: Outbox = {
    addProjectEvent: (projectId, name, payload) =>
      pendingEvents.push({ audience: { projectId }, name, payload }),
    addUserEvent: (userId, name, payload) =>
      pendingEvents.push({ audience: { userId }, name, payload }),
  };

  return database.transaction(async (transaction) => {
    const result = await write(transaction, outbox);
    await publishMessages(transaction, await buildMessages(transaction, pendingEvents));
    return result;
  });
}

/** An event without recipients gives no message: Socket.IO treats "no rooms" as "everyone". */
async function buildMessages(transaction: Executor, pendingEvents: PendingEvent[]) {
  const messages: ChannelMessage[] = [];
  for (const { audience, name, payload } of pendingEvents) {
    const userIds =
      "userId" in audience
        ? [audience.userId]
        : await listActiveMemberIds(transaction, audience.projectId);
    for (let offset = 0; offset < userIds.length; offset += MAX_ROOMS_PER_MESSAGE) {
      const rooms = userIds.slice(offset, offset + MAX_ROOMS_PER_MESSAGE).map(getUserRoom);
      messages.push({ type: "emit", rooms, name, payload });
    }
  }
  return messages;
}
