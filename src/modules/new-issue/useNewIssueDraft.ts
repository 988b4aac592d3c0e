import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useStore } from "react-redux";

import { useCurrentUser } from "@/hooks/useCurrentUser";
import type { RootStackParamList } from "@/navigation/types";
import { useAppDispatch } from "@/store/hooks";
import {
  getNewIssueDraftKey,
  newIssueDraftChanged,
  newIssueDraftCleared,
  type NewIssueDraft,
} from "@/store/issues/issueDrafts.slice";
import type { RootState } from "@/store/types";

type NewIssueParams = NonNullable<RootStackParamList["NewIssue"]>;

function createDraft(
  state: RootState,
  { boardId, columnId }: NewIssueParams,
  userId: string,
): NewIssueDraft {
  const { lastProjectId, lastBoardId } = state.settings;
  return {
    id: randomUUID(),
    title: "",
    projectId: boardId ? undefined : (lastProjectId ?? undefined),
    boardId: boardId ?? lastBoardId ?? undefined,
    columnId,
    assigneeId: userId,
  };
}

/** The form's values. Once a title is typed they are stored, and restored if the app interrupts. */
export function useNewIssueDraft(params: NewIssueParams) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const userId = useCurrentUser().id;
  const draftKey = getNewIssueDraftKey(params.parentId);
  const [draft, setDraft] = useState(() => {
    const state = store.getState();
    return state.issueDrafts.newIssues[draftKey] ?? createDraft(state, params, userId);
  });

  function clearStoredDraft() {
    dispatch(newIssueDraftCleared(draftKey));
  }

  function updateDraft(changes: Partial<NewIssueDraft>) {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    if (nextDraft.title.trim()) dispatch(newIssueDraftChanged({ draftKey, draft: nextDraft }));
    else clearStoredDraft();
  }

  return { draft, updateDraft, clearStoredDraft };
}
