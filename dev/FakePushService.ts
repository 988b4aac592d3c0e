import type { Adapters, PushService } from "@/adapters/types";
import type { Notification, NotificationPage, Session } from "@/api/generated";

type Listener = (notification: Notification) => void;

/** Stands in for a push provider. Like one, it delivers only while it is registered. */
export class FakePushService implements PushService {
  isRegistered = false;
  private readonly listeners = new Set<Listener>();
  private sampleCount = 0;

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onReceive(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(notification: Notification): void {
    if (this.isRegistered) this.listeners.forEach((listener) => listener(notification));
  }

  /** Emits the signed-in user's notifications in turn, so that each banner opens a real issue. */
  async emitSample({ apiUrl, tokenStorage }: Adapters): Promise<void> {
    const session: Session | null = JSON.parse((await tokenStorage.load()) ?? "null");
    const response = await fetch(`${apiUrl}/notifications`, {
      headers: { Authorization: `Bearer ${session?.accessToken}` },
    });
    if (!response.ok) {
      throw new Error(`GET /notifications returned ${response.status}; sign in or reload the app`);
    }
    const { items } = (await response.json()) as NotificationPage;
    const sample = items[this.sampleCount++ % items.length];
    if (!sample) throw new Error("The signed-in user has no notifications; sign in as maya");
    this.emit(sample);
  }
}
