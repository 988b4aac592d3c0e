import { useCallback } from "react";

import type { IssueSummary } from "@/api/generated";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { editIssue } from "@/store/issues/issues.thunks";
import { showToast } from "@/utils/toast";

import { describeEdit, type FieldPatch } from "./describeEdit";
import { useReportEditError } from "./useReportEditError";

type EditOptions = {
  /** Confirms the edit in a toast with Undo. For lists, where the row may leave the screen. */
  isUndoOffered?: boolean;
};

function createUndoPatch(issue: IssueSummary, patch: FieldPatch): FieldPatch {
  const fields = Object.keys(patch) as (keyof FieldPatch)[];
  return Object.fromEntries(fields.map((field) => [field, issue[field]]));
}

/** Returns the function through which a tap edits an issue: at once, with a toast on rollback. */
export function useEditIssue() {
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const reportEditError = useReportEditError();
  const runIfOnline = useOnlineGuard();

  return useCallback(
    (issue: IssueSummary, patch: FieldPatch, { isUndoOffered }: EditOptions = {}) => {
      async function sendEdit(target: IssueSummary, targetPatch: FieldPatch) {
        const error = await dispatch(editIssue(target, targetPatch));
        if (error) reportEditError(issue.key, error);
      }

      const undoPatch = createUndoPatch(issue, patch);
      if (JSON.stringify(undoPatch) === JSON.stringify(patch)) return;

      runIfOnline(() => {
        sendEdit(issue, patch);
        if (!isUndoOffered) return;
        const undoEdit = () => runIfOnline(() => sendEdit({ ...issue, ...patch }, undoPatch));
        showToast({
          message: describeEdit(issue, patch, catalog),
          action: { label: "Undo", onPress: undoEdit },
        });
      });
    },
    [catalog, dispatch, reportEditError, runIfOnline],
  );
}
