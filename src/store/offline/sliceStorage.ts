import AsyncStorage from "@react-native-async-storage/async-storage";

import { selectCurrentUser } from "../session/session.slice";
import type { LocalSettings } from "../settings.slice";
import type { RootState, StartListening } from "../types";

type SliceName = keyof RootState;

const SETTINGS_KEY = "settings";

/** Slices stored per account that a sign-out erases. An expired session keeps them. */
const PRIVATE_SLICES: SliceName[] = [
  "commentDrafts",
  "commentOutbox",
  "descriptionDrafts",
  "issueDrafts",
  "lastSync",
  "timeEntryDraft",
];

/** All slices stored per account. Saved views outlast a sign-out. */
const ACCOUNT_SLICES: SliceName[] = [...PRIVATE_SLICES, "myIssues"];

function getSliceKey(userId: string, sliceName: SliceName) {
  return `account:${userId}:${sliceName}`;
}

/** A value that cannot be read counts as missing. It would otherwise block every sign-in. */
async function loadJson(key: string) {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

export async function loadSettings(): Promise<Partial<LocalSettings>> {
  return (await loadJson(SETTINGS_KEY)) ?? {};
}

export async function loadAccountSlices(userId: string): Promise<Partial<RootState>> {
  const entries = ACCOUNT_SLICES.map(async (sliceName) => [
    sliceName,
    await loadJson(getSliceKey(userId, sliceName)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export function eraseAccountSlices(userId: string) {
  return AsyncStorage.multiRemove(PRIVATE_SLICES.map((name) => getSliceKey(userId, name)));
}

export function addSliceStorageListeners(startListening: StartListening) {
  startListening({
    predicate: (_action, state, previousState) => state.settings !== previousState.settings,
    effect: (_action, { getState }) =>
      AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(getState().settings)),
  });

  for (const sliceName of ACCOUNT_SLICES) {
    startListening({
      predicate: (_action, state, previousState) => state[sliceName] !== previousState[sliceName],
      effect: async (_action, { getState }) => {
        const user = selectCurrentUser(getState());
        if (!user) return;
        const json = JSON.stringify(getState()[sliceName]);
        await AsyncStorage.setItem(getSliceKey(user.id, sliceName), json);
      },
    });
  }
}
