import { useStore } from "react-redux";

import type { IssueSummary } from "@/api/generated";
import { useReportEditError } from "@/modules/issue-edit/useReportEditError";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { titleDraftChanged, titleDraftCleared } from "@/store/issues/issueDrafts.slice";
import { editIssue } from "@/store/issues/issues.thunks";
import type { RootState } from "@/store/types";
import { normalizeTitle } from "@/utils/issueTitle";

export function useTitleDraft(issue: IssueSummary) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const reportEditError = useReportEditError();
  const selectDraft = (state: RootState) => state.issueDrafts.titles[issue.id];
  const draft = useAppSelector(selectDraft);

  const { text, baseTitle } = draft ?? { text: issue.title, baseTitle: issue.title };
  const title = normalizeTitle(text);
  const differsFromIssue = title !== issue.title;

  function setText(nextText: string) {
    const nextDraft = { text: nextText, baseTitle: differsFromIssue ? baseTitle : issue.title };
    dispatch(titleDraftChanged({ issueId: issue.id, draft: nextDraft }));
  }

  /** Starts from the issue's current title. */
  function resetDraft() {
    const nextDraft = { text: issue.title, baseTitle: issue.title };
    dispatch(titleDraftChanged({ issueId: issue.id, draft: nextDraft }));
  }

  function clearDraft() {
    dispatch(titleDraftCleared(issue.id));
  }

  /** The draft stays until the server confirms it, so that a rollback loses no text. */
  async function saveDraft() {
    const error = await dispatch(editIssue(issue, { title }));
    if (error) reportEditError(issue.key, error);
    else if (selectDraft(store.getState()) === draft) clearDraft();
  }

  return {
    text,
    differsFromIssue,
    /** True if the user has typed something that the issue does not have. */
    hasChanges: differsFromIssue && title !== baseTitle,
    hasConflict: differsFromIssue && issue.title !== baseTitle,
    setText,
    resetDraft,
    clearDraft,
    saveDraft,
  };
}
