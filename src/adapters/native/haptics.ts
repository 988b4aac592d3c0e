import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticKind } from "@/adapters/types";

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor may reject, which must not affect the user's action.
  PLAYERS[kind]().catch(() => {});
}
