import { sql } from "drizzle-orm";
import { MessageType, type ClusterMessage } from "socket.io-adapter";
import type { Executor } from "../database/client.js";

/** The channel on which the PostgreSQL adapter listens for the default namespace. */
const ADAPTER_CHANNEL = "socket.io#/";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/**
 * Makes every server process close its sockets in `room`, once the transaction commits. It needs
 * no Socket.IO server, so the admin command can call it. @socket.io/postgres-emitter 0.1 cannot do
 * this: its messages lack the `nsp` that the adapter requires.
 */
export async function disconnectRoom(
  executor: Executor,
  room: string,
  excludedRooms: string[] = [],
): Promise<void> {
  const message: ClusterMessage = {
    uid: "emitter",
    nsp: "/",
    type: MessageType.DISCONNECT_SOCKETS,
    data: { opts: { rooms: [room], except: excludedRooms, flags: {} }, close: true },
  };
  await executor.execute(sql`select pg_notify(${ADAPTER_CHANNEL}, ${JSON.stringify(message)})`);
}
