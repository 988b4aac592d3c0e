import type { RealtimeEvent } from "@/api/generated";
import type { ConnectRealtime, RealtimeOptions } from "@/api/realtime.types";

/** Stands in for the socket. Pass its connectRealtime as the adapter of that name. */
export class FakeRealtimeEmitter {
  private readonly subscribers = new Set<RealtimeOptions>();

  readonly connectRealtime: ConnectRealtime = (options) => {
    this.subscribers.add(options);
    return () => void this.subscribers.delete(options);
  };

  get subscriberCount(): number {
    return this.subscribers.size;
  }

  connect(): void {
    this.subscribers.forEach(({ onConnect }) => onConnect());
  }

  disconnect(): void {
    this.subscribers.forEach(({ onDisconnect }) => onDisconnect());
  }

  emit(event: RealtimeEvent): void {
    this.subscribers.forEach(({ onEvent }) => onEvent(event));
  }
}
