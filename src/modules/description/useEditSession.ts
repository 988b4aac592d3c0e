import { useEffect, useEffectEvent, useState } from "react";

import type { Issue } from "@/api/generated";
import { selectDescriptionDraft } from "@/store/descriptionDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { loadEditorHtml } from "./description.thunks";

/** What the editor starts from. Later changes of the issue or the draft do not affect it. */
export type EditSession = { editorHtml: string; baseHtml: string; isDraftRestored: boolean };

/** Loads the issue's draft or else its description. `restartSession` loads them again. */
export function useEditSession(issueId: string, issue: Issue | undefined) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDescriptionDraft(state, issueId));
  const [session, setSession] = useState<EditSession>();
  const canLoad = issue !== undefined && session === undefined;

  const loadSession = useEffectEvent(async (): Promise<EditSession | undefined> => {
    if (!issue) return undefined;
    const { html = issue.descriptionHtml, baseHtml = issue.descriptionHtml } = draft ?? {};
    const editorHtml = await dispatch(loadEditorHtml(html, issue.attachments));
    return { editorHtml, baseHtml, isDraftRestored: draft !== undefined };
  });

  useEffect(() => {
    if (canLoad) loadSession().then(setSession);
  }, [canLoad]);

  return { session, hasDraft: draft !== undefined, restartSession: () => setSession(undefined) };
}
