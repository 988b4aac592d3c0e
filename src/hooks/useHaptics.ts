import { useCallback } from "react";
import { useStore } from "react-redux";

import { useAdapters } from "@/adapters/context";
import type { HapticKind } from "@/adapters/types";
import type { LocalSettings } from "@/store/settings.slice";

/** Returns the one function through which the app vibrates. It obeys the haptics setting. */
export function useHaptics() {
  const { playHaptic } = useAdapters();
  const store = useStore<{ settings: LocalSettings }>();

  return useCallback(
    (kind: HapticKind) => {
      if (store.getState().settings.hapticsEnabled) playHaptic(kind);
    },
    [playHaptic, store],
  );
}
