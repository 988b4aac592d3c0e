import { combineSlices, createAction, type UnknownAction } from "@reduxjs/toolkit";

import { baseApi } from "@/api/base.api";

import { commentDraftsSlice } from "./comments/commentDrafts.slice";
import { commentOutboxSlice } from "./comments/commentOutbox.slice";
import { pendingCommentChangesSlice } from "./comments/pendingCommentChanges.slice";
import { connectionSlice } from "./connection.slice";
import { descriptionDraftsSlice } from "./descriptionDrafts.slice";
import { issueDraftsSlice } from "./issues/issueDrafts.slice";
import { pendingEditsSlice } from "./issues/pendingEdits.slice";
import { lastSyncSlice } from "./lastSync.slice";
import { myIssuesSlice } from "./myIssues.slice";
import { pendingReadsSlice } from "./notifications/pendingReads.slice";
import { sessionSlice } from "./session/session.slice";
import { settingsSlice } from "./settings.slice";
import { pendingTimeEntriesSlice } from "./time-entries/pendingTimeEntries.slice";
import { timeEntryDraftSlice } from "./time-entries/timeEntryDraft.slice";

const combinedReducer = combineSlices(
  baseApi,
  commentDraftsSlice,
  commentOutboxSlice,
  connectionSlice,
  descriptionDraftsSlice,
  issueDraftsSlice,
  lastSyncSlice,
  myIssuesSlice,
  pendingCommentChangesSlice,
  pendingEditsSlice,
  pendingReadsSlice,
  pendingTimeEntriesSlice,
  sessionSlice,
  settingsSlice,
  timeEntryDraftSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Replaces the previous account's state with the slices stored for the account that signs in. */
export const slicesLoaded = createAction<Partial<RootState>>("account/slicesLoaded");

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && slicesLoaded.match(action)) {
    const { api, connection, session, settings } = state;
    return combinedReducer({ ...action.payload, api, connection, session, settings }, action);
  }
  return combinedReducer(state, action);
}
