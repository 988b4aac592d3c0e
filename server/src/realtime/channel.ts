import { sql } from "drizzle-orm";
import pg from "pg";
import { getConnectionOptions, type Executor } from "../database/client.js";
import { definePreparedQuery } from "../database/queries.js";
import type { EventName } from "./events.js";

const CHANNEL_NAME = "realtime";
const RECONNECT_DELAY_MS = 500;

/** What every server process does with its sockets in `rooms`. At most 8,000 bytes as JSON. */
export type ChannelMessage =
  | { type: "emit"; rooms: string[]; name: EventName; payload: object }
  | { type: "disconnect"; rooms: string[]; excludedRooms: string[] };

interface SubscriptionHandlers {
  onMessage: (message: ChannelMessage) => void;
  /** Messages are lost from this call until `isActive` returns true again. */
  onInterruption: () => void;
}

export interface Subscription {
  isActive: () => boolean;
  close: () => Promise<void>;
}

const notifyChannel = definePreparedQuery("notify_channel", (executor) =>
  executor
    .select({ result: sql`pg_notify(${CHANNEL_NAME}, payload)` })
    .from(sql`unnest(${sql.placeholder("payloads")}::text[]) as payload`),
);

/** PostgreSQL delivers the messages, in order, if and when the executor's transaction commits. */
export async function publishMessages(
  executor: Executor,
  messages: ChannelMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  await notifyChannel(executor).execute({ payloads });
}

/** Listens on a connection of its own, and reconnects until closed. Rejects if it cannot start. */
export async function subscribeToMessages(
  databaseUrl: string,
  { onMessage, onInterruption }: SubscriptionHandlers,
): Promise<Subscription> {
  let client = await connectListener(databaseUrl, onMessage);
  let isActive = false;
  let isClosed = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnection: Promise<void> | undefined;

  function activateClient(listeningClient: pg.Client): void {
    client = listeningClient;
    isActive = true;
    client.once("end", () => {
      isActive = false;
      if (!isClosed) onInterruption();
      scheduleReconnection();
    });
  }

  function scheduleReconnection(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => {
      reconnection = connectListener(databaseUrl, onMessage).then(
        activateClient,
        scheduleReconnection,
      );
    }, RECONNECT_DELAY_MS);
  }

  activateClient(client);
  return {
    isActive: () => isActive,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await reconnection;
      await client.end();
    },
  };
}

async function connectListener(
  databaseUrl: string,
  onMessage: SubscriptionHandlers["onMessage"],
): Promise<pg.Client> {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  // An `error` event without a listener ends the process. An `end` event follows it.
  client.on("error", () => {});
  client.on("notification", ({ payload }) => {
    if (payload) onMessage(JSON.parse(payload) as ChannelMessage);
  });
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}
