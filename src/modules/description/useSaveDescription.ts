import { useState } from "react";

import type { ApiError } from "@/api/errors";
import type { Issue } from "@/api/generated";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";

import { saveDescriptionDraft } from "./description.thunks";

export function useSaveDescription(issue: Issue) {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<ApiError | null>(null);

  /** Resolves to true on success, after which isSaving stays true while the screen closes. */
  async function saveDescription(flushChanges: () => Promise<void>) {
    setSaveError(null);
    setIsSaving(true);
    await flushChanges();
    const error = await dispatch(saveDescriptionDraft(issue));
    playHaptic(error ? "error" : "success");
    setSaveError(error);
    setIsSaving(!error);
    return !error;
  }

  return { isSaving, saveError, saveDescription };
}
