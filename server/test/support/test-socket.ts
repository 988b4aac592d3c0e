import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/**
 * Connects a socket that records its events and closes when the test ends. Wait for an event with
 * `await expect.poll(() => events).toContainEqual({ name, payload })`.
 */
export async function connectTestSocket(server: { url: string }, user: { accessToken: string }) {
  const socket = io(server.url, {
    transports: ["websocket"],
    auth: { token: user.accessToken },
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject).on("disconnect", reject),
  );
  return { socket, events };
}
