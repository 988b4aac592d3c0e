import { Server, type Socket } from "socket.io";
import type { Context } from "../context.js";
import { findCaller, type Caller } from "../modules/auth/authentication.js";
import { subscribeToMessages, type ChannelMessage, type Subscription } from "./channel.js";
import { getSessionRoom, getUserRoom } from "./rooms.js";

/** Clients send nothing but their handshake. */
const MAX_MESSAGE_BYTES = 4096;

/**
 * A socket stays open only while this process receives every message. Otherwise its transport is
 * closed, so the client reconnects, authenticates again and refetches what it has missed.
 */
export async function createSocketServer(
  context: Context,
): Promise<{ socketServer: Server; subscription: Subscription }> {
  const { config, logger } = context;
  const socketServer = new Server({
    // Long polling would need sticky sessions across server processes.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const subscription = await subscribeToMessages(config.databaseUrl, {
    onMessage: (message) => applyMessage(socketServer, message),
    onInterruption: () => {
      logger.warn("The LISTEN connection to PostgreSQL ended; closing all sockets");
      for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
    },
  });

  function closeAfterError(socket: Socket, error: unknown): void {
    logger.error({ error }, "Socket authentication failed");
    // A client gives up after a rejection, but reconnects by itself after a closed transport.
    socket.conn.close();
  }

  socketServer.use((socket, next) => {
    findSocketCaller(context, socket)
      .then(async (caller) => {
        if (!caller) return next(new Error("unauthorized"));
        if (!subscription.isActive()) return void socket.conn.close();
        await socket.join([getUserRoom(caller.userId), getSessionRoom(caller.sessionId)]);
        next();
      })
      .catch((error: unknown) => closeAfterError(socket, error));
  });

  // A revocation during the first check found no socket to close, so the check is repeated.
  socketServer.on("connection", (socket) => {
    findSocketCaller(context, socket).then(
      (caller) => caller ?? socket.disconnect(true),
      (error: unknown) => closeAfterError(socket, error),
    );
  });
  return { socketServer, subscription };
}

function applyMessage(socketServer: Server, message: ChannelMessage): void {
  const recipients = socketServer.to(message.rooms);
  if (message.type === "emit") recipients.emit(message.name, message.payload);
  else recipients.except(message.excludedRooms).disconnectSockets(true);
}

async function findSocketCaller(
  { database }: Context,
  socket: Socket,
): Promise<Caller | undefined> {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === "string" ? findCaller(database, token) : undefined;
}
