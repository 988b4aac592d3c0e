import { once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { Server, type Socket } from "socket.io";
import type { Database } from "../database/client.js";
import { findCaller } from "../modules/auth/authentication.js";
import type { Publisher } from "./events.js";
import { getSessionRoom, getUserRoom } from "./rooms.js";

/** Clients send nothing but their handshake. */
const MAX_MESSAGE_BYTES = 4096;

export async function createSocketServer(database: Database, logger: Logger): Promise<Server> {
  const socketServer = new Server({
    // Long polling would need sticky sessions across server processes.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(database.$client, {
      errorHandler: (error) => logger.warn({ error }, "Socket.IO adapter query failed"),
    }),
  });

  socketServer.use((socket, next) => {
    joinCallerRooms(database, socket).then(
      (isAuthenticated) => next(isAuthenticated ? undefined : new Error("unauthorized")),
      (error: unknown) => {
        logger.error({ error }, "Socket authentication failed");
        // A client gives up after a rejection, but reconnects by itself after a closed transport.
        socket.conn.close();
      },
    );
  });
  await waitForAdapterSubscription(database.$client);
  return socketServer;
}

export function createPublisher(socketServer: Server): Publisher {
  return {
    publish(userIds, name, payload) {
      // Socket.IO treats an empty list of rooms as "everyone".
      if (userIds.length > 0) socketServer.to(userIds.map(getUserRoom)).emit<string>(name, payload);
    },
  };
}

/**
 * The adapter has no ready event. It takes the pool's next connection and sends LISTEN; before that
 * completes it misses messages, and closing it would leak the connection.
 */
async function waitForAdapterSubscription(pool: Pool): Promise<void> {
  const [client] = (await once(pool, "acquire")) as [PoolClient];
  await once(client, "drain");
}

async function joinCallerRooms(database: Database, socket: Socket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  const caller = typeof token === "string" ? await findCaller(database, token) : undefined;
  if (!caller) return false;
  await socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
  return true;
}
