import type { ApiError } from "@/api/errors";
import type { TimeEntry } from "@/api/generated";
import { useHaptics } from "@/hooks/useHaptics";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useAppDispatch } from "@/store/hooks";
import { deleteTimeEntry, restoreTimeEntry } from "@/store/time-entries/timeEntries.thunks";
import { showToast } from "@/utils/toast";

import { describeEntryError } from "./describeEntryError";
import { formatDuration } from "./duration";

/** Returns the function through which a tap deletes an entry: at once, with a toast on rollback. */
export function useDeleteEntry() {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const runIfOnline = useOnlineGuard();

  function reportFailure(outcome: string, error: ApiError, { date }: TimeEntry) {
    playHaptic("error");
    showToast({ tone: "error", message: `${outcome} ${describeEntryError(error, date)}` });
  }

  async function restoreEntry(entry: TimeEntry) {
    const error = await dispatch(restoreTimeEntry(entry));
    if (error) reportFailure("The entry wasn’t restored.", error, entry);
  }

  return async function deleteEntry(entry: TimeEntry, { canUndo }: { canUndo: boolean }) {
    const undoAction = { label: "Undo", onPress: () => runIfOnline(() => restoreEntry(entry)) };
    playHaptic("success");
    showToast({
      message: `${formatDuration(entry.minutes)} on ${entry.projectName} deleted`,
      action: canUndo ? undoAction : undefined,
    });
    const error = await dispatch(deleteTimeEntry(entry.id));
    if (error) reportFailure("The entry wasn’t deleted.", error, entry);
  };
}
