import { useMemo } from "react";

import { useListTimeEntriesQuery } from "@/api/timeEntries.api";
import { useAppSelector } from "@/store/hooks";
import { applyChange } from "@/store/time-entries/applyChange";

import { getWeekRange } from "./week";

/**
 * The entries of the week that contains date, with pending changes applied. `entries` is undefined
 * until it is loaded or restored.
 */
export function useWeekEntries(date: string) {
  const { currentData, originalArgs, error, isFetching } = useListTimeEntriesQuery(
    getWeekRange(date),
  );
  const pendingChanges = useAppSelector((state) => state.pendingTimeEntries);

  const entries = useMemo(() => {
    if (!currentData || !originalArgs) return undefined;
    return pendingChanges.reduce(
      (changedEntries, change) => applyChange(changedEntries, change, originalArgs),
      currentData.items,
    );
  }, [currentData, originalArgs, pendingChanges]);

  return { entries, error, isFetching };
}
