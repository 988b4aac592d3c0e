import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useSyncExternalStore } from "react";
import { AppState, type NativeEventSubscription } from "react-native";

import { toCalendarDate } from "@/utils/dates";

const listeners = new Set<() => void>();
let today = "";
let midnightTimer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function refreshToday() {
  today = toCalendarDate(new Date());
  clearTimeout(midnightTimer);
  midnightTimer = setTimeout(refreshToday, startOfTomorrow().getTime() - Date.now());
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) {
    refreshToday();
    // Timers are suspended in the background, where the time zone can also change.
    appStateSubscription = AppState.addEventListener("change", refreshToday);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(midnightTimer);
    appStateSubscription?.remove();
  };
}

function getToday() {
  return listeners.size > 0 ? today : toCalendarDate(new Date());
}

/** Returns today's calendar date and re-renders when it changes. All callers share one timer. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, getToday);
}
