import { useCallback } from "react";

import { describeError, type ApiError } from "@/api/errors";
import { useHaptics } from "@/hooks/useHaptics";
import { showToast } from "@/utils/toast";

/** Returns the function that tells the user why an edit of an issue was rolled back. */
export function useReportEditError() {
  const playHaptic = useHaptics();

  return useCallback(
    (issueKey: string, error: ApiError) => {
      playHaptic("error");
      showToast({ tone: "error", message: `${issueKey} wasn’t changed. ${describeError(error)}` });
    },
    [playHaptic],
  );
}
