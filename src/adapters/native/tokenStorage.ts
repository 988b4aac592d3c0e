import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "@/adapters/types";

const STORAGE_KEY = "tessera.session";

// A token refresh can finish after the phone locks, and a backup must not copy the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  load: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  save: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
