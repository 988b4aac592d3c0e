import { useRef, useState } from "react";

import { toApiError, type ApiError } from "@/api/errors";
import type { Issue, NewIssue } from "@/api/generated";
import { projectsApi } from "@/api/projects.api";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { createIssue } from "@/store/issues/createIssue.thunks";
import { showToast } from "@/utils/toast";

export function useSubmitIssue(onCreated: (issue: Issue) => void) {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  async function submitIssue(newIssue: NewIssue) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      const issue = await dispatch(createIssue(newIssue));
      playHaptic("success");
      if (issue.projectId !== newIssue.projectId) {
        showToast({ message: `Your first attempt had already created ${issue.key}.` });
      }
      onCreated(issue);
    } catch (requestError) {
      const apiError = toApiError(requestError);
      playHaptic("error");
      setError(apiError);
      // A refusal usually means that the project's boards, types or members have changed.
      if (apiError.status && apiError.status < 500) {
        dispatch(projectsApi.util.invalidateTags(["Project"]));
      }
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submitIssue, isSubmitting, error };
}
