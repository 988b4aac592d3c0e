import type { RealtimeEvent } from "./generated";

export type RealtimeOptions = {
  apiUrl: string;
  getAccessToken: () => string | undefined;
  /** Called when the server rejects accessToken. The next attempt follows once it has settled. */
  onUnauthorized: (accessToken: string | undefined) => Promise<unknown>;
  onConnect: () => void;
  onDisconnect: () => void;
  onEvent: (event: RealtimeEvent) => void;
};

/** Opens a connection that reconnects by itself, and returns the function that closes it. */
export type ConnectRealtime = (options: RealtimeOptions) => () => void;
