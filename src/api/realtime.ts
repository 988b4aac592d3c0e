import { io } from "socket.io-client";

import type { RealtimeEvent } from "./generated";
import type { ConnectRealtime } from "./realtime.types";

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

export const connectSocket: ConnectRealtime = (options) => {
  const { origin, pathname } = new URL(options.apiUrl);
  let accessToken: string | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const socket = io(origin, {
    path: `${pathname.replace(/\/+$/, "")}/socket.io`,
    // Polling would need sticky sessions across server processes.
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendCredentials) => {
      accessToken = options.getAccessToken();
      sendCredentials({ token: accessToken });
    },
  });

  /** Socket.IO retries transport failures itself, but not a refusal or a close by the server. */
  function scheduleReconnect() {
    if (isClosed || socket.active) return;
    reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  socket.on("connect", () => {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    options.onConnect();
  });
  socket.on("connect_error", async (error) => {
    if (error.message === "unauthorized") await options.onUnauthorized(accessToken);
    scheduleReconnect();
  });
  socket.on("disconnect", () => {
    if (!isClosed) options.onDisconnect();
    scheduleReconnect();
  });
  socket.onAny((name, payload) => options.onEvent({ name, payload } as RealtimeEvent));

  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
};
