import { startTransition, useOptimistic } from "react";

import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useReportEditError } from "@/modules/issue-edit/useReportEditError";
import { useAppDispatch } from "@/store/hooks";
import type { DetailChange } from "@/store/issues/issueDetail.thunks";

/**
 * Shows a change to one part of an issue's detail until the server answers. Each update is applied
 * on top of confirmedValue, so a rejected change does not undo the others.
 */
export function useOptimisticDetail<Value>(issueKey: string, confirmedValue: Value) {
  const dispatch = useAppDispatch();
  const runIfOnline = useOnlineGuard();
  const reportEditError = useReportEditError();
  const [value, addUpdate] = useOptimistic(
    confirmedValue,
    (currentValue, update: (value: Value) => Value) => update(currentValue),
  );

  function applyChange(update: (value: Value) => Value, change: DetailChange) {
    runIfOnline(() =>
      startTransition(async () => {
        addUpdate(update);
        const error = await dispatch(change);
        if (error) reportEditError(issueKey, error);
      }),
    );
  }

  return [value, applyChange] as const;
}
