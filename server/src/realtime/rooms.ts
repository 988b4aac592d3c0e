import type { Executor } from "../database/client.js";
import { publishMessages } from "./channel.js";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Makes every server process close its sockets in `room`, once the transaction commits. */
export function disconnectRoom(
  executor: Executor,
  room: string,
  excludedRooms: string[] = [],
): Promise<void> {
  return publishMessages(executor, [{ type: "disconnect", rooms: [room], excludedRooms }]);
}
