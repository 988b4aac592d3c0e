import { useCallback } from "react";
import { useStore } from "react-redux";

import { selectIsOffline } from "@/store/connection.slice";
import type { RootState } from "@/store/types";
import { showToast } from "@/utils/toast";

/** Returns a function that runs an edit when online, and otherwise tells the user why it cannot. */
export function useOnlineGuard() {
  const store = useStore<RootState>();

  return useCallback(
    (startEdit: () => void) => {
      if (selectIsOffline(store.getState())) {
        showToast({ message: "You’re offline. You can make changes once you’re back online." });
      } else {
        startEdit();
      }
    },
    [store],
  );
}
