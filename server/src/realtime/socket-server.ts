import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import { Server, type Socket } from "socket.io";
import type { Database } from "../database/client.js";
import type { ErrorCode } from "../http/errors.js";
import { findCaller } from "../modules/auth/authentication.js";
import type { Publisher } from "./events.js";
import { getSessionRoom, getUserRoom } from "./rooms.js";

/** Clients send nothing but their handshake. */
const MAX_MESSAGE_BYTES = 4096;

export function createSocketServer(database: Database, logger: Logger): Server {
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
    const rejectConnection = (code: ErrorCode) => next(new Error(code));
    joinCallerRooms(database, socket).then(
      (isAuthenticated) => (isAuthenticated ? next() : rejectConnection("unauthorized")),
      (error: unknown) => {
        logger.error({ error }, "Socket authentication failed");
        rejectConnection("service_unavailable");
      },
    );
  });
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

async function joinCallerRooms(database: Database, socket: Socket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  const caller = typeof token === "string" ? await findCaller(database, token) : undefined;
  if (!caller) return false;
  await socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
  return true;
}
