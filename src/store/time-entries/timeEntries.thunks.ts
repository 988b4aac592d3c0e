import { UNTRACKED } from "@/api/base.api";
import { toApiError, type ApiError } from "@/api/errors";
import type { TimeEntry, TimeEntryPatch } from "@/api/generated";
import { timeEntriesApi } from "@/api/timeEntries.api";

import { writeOverRunningQueries } from "../connection.thunks";
import type { AppThunk } from "../types";
import { applyChange } from "./applyChange";
import {
  changeStarted,
  oldestChangeSettled,
  type TimeEntryChange,
} from "./pendingTimeEntries.slice";

const { endpoints, util } = timeEntriesApi;

type TimeEntryFields = Required<TimeEntryPatch>;

/** Resolves to the error if the server did not apply the write. */
type WriteThunk = AppThunk<Promise<ApiError | null>>;

const EDITABLE_FIELDS = ["projectId", "date", "minutes", "note"] as const;

const writeChangeToLists =
  (change: TimeEntryChange): AppThunk =>
  (dispatch, getState) => {
    for (const range of util.selectCachedArgsForQuery(getState(), "listTimeEntries")) {
      dispatch(
        util.updateQueryData("listTimeEntries", range, ({ items }) => ({
          items: applyChange(items, change, range),
        })),
      );
    }
  };

/**
 * Sends a request that resolves to the entry's new state. Requests run one at a time, so that the
 * server checks the daily limit in the order in which the user acted.
 */
const sendWrite =
  (id: string, sendRequest: () => Promise<TimeEntry | null>): WriteThunk =>
  (dispatch, _getState, { enqueueRequest }) =>
    enqueueRequest("timeEntries", async () => {
      try {
        const change = { id, entry: await sendRequest() };
        dispatch(writeOverRunningQueries(() => dispatch(writeChangeToLists(change))));
        return null;
      } catch (error) {
        // A refusal usually means that the entries or the projects changed on the server.
        dispatch(util.invalidateTags(["TimeEntryList", "Project"]));
        return toApiError(error);
      }
    });

const showWhileSending =
  (change: TimeEntryChange, write: WriteThunk): WriteThunk =>
  (dispatch) => {
    dispatch(changeStarted(change));
    return dispatch(write).finally(() => dispatch(oldestChangeSettled()));
  };

const patchEntry =
  (id: string, timeEntryPatch: TimeEntryFields): AppThunk<Promise<TimeEntry>> =>
  (dispatch) =>
    dispatch(endpoints.updateTimeEntry.initiate({ id, timeEntryPatch }, UNTRACKED)).unwrap();

/** A retry with the same id returns the first attempt's entry, which is then brought up to date. */
export const createTimeEntry =
  (id: string, fields: TimeEntryFields): WriteThunk =>
  (dispatch) =>
    dispatch(
      sendWrite(id, async () => {
        const newTimeEntry = { ...fields, id };
        const request = endpoints.createTimeEntry.initiate({ newTimeEntry }, UNTRACKED);
        const storedEntry = await dispatch(request).unwrap();
        const isUpToDate = EDITABLE_FIELDS.every((field) => storedEntry[field] === fields[field]);
        return isUpToDate ? storedEntry : dispatch(patchEntry(id, fields));
      }),
    );

export const updateTimeEntry =
  (id: string, fields: TimeEntryFields): WriteThunk =>
  (dispatch) =>
    dispatch(sendWrite(id, () => dispatch(patchEntry(id, fields))));

/** Removes the entry from the screen at once. It returns if the server refuses. */
export const deleteTimeEntry =
  (id: string): WriteThunk =>
  (dispatch) => {
    const write = sendWrite(id, async () => {
      const { error } = await dispatch(endpoints.deleteTimeEntry.initiate({ id }, UNTRACKED));
      if (error && toApiError(error).code !== "not_found") throw error;
      return null;
    });
    return dispatch(showWhileSending({ id, entry: null }, write));
  };

/** Shows a deleted entry again at once, and creates it anew. */
export function restoreTimeEntry(entry: TimeEntry): WriteThunk {
  const { id, projectId, date, minutes, note } = entry;
  return showWhileSending({ id, entry }, createTimeEntry(id, { projectId, date, minutes, note }));
}
