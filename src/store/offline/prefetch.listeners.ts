import { commentsApi } from "@/api/comments.api";
import type { IssueSummary } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { sortIssues } from "@/utils/issueSort";

import { selectCatalog } from "../catalog.selectors";
import { realtimeEventReceived, selectIsOffline } from "../connection.slice";
import { waitForRunningQueries } from "../connection.thunks";
import { selectConfirmedMyIssues } from "../issues/issues.selectors";
import { isSessionEnded } from "../session/session.listeners";
import type { AppThunk, RootState, StartListening } from "../types";

export const PREFETCH_ISSUE_COUNT = 50;
export const PREFETCH_IDLE_DELAY_MS = 3000;

/** New comments and links leave updatedAt as it is, and their events are missed while closed. */
const MAX_PREFETCH_AGE_MS = 15 * 60 * 1000;

type PrefetchRecord = { updatedAt: string; timestamp: number };

/** The user's open issues by due date and then by priority, up to PREFETCH_ISSUE_COUNT. */
function listUrgentIssues(state: RootState) {
  const { columnsById } = selectCatalog(state);
  const openIssues = (selectConfirmedMyIssues(state) ?? []).filter(
    ({ columnId }) => columnsById.get(columnId)?.statusCategory !== "done",
  );
  return sortIssues(openIssues, "dueDate").slice(0, PREFETCH_ISSUE_COUNT);
}

function isRecordCurrent(record: PrefetchRecord | undefined, issue: IssueSummary) {
  return (
    record?.updatedAt === issue.updatedAt && Date.now() - record.timestamp < MAX_PREFETCH_AGE_MS
  );
}

/** Runs the queries of Issue Detail, which stores their results. Resolves to true on success. */
const prefetchIssue =
  (issueId: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const options = { subscribe: false, forceRefetch: true };
    const results = await Promise.all([
      dispatch(issuesApi.endpoints.getIssue.initiate({ id: issueId }, options)),
      dispatch(commentsApi.endpoints.listIssueComments.initiate(issueId, options)),
    ]);
    return results.every((result) => result.isSuccess);
  };

/** Keeps the most urgent issues readable offline, without delaying a screen's own requests. */
export function addPrefetchListeners(startListening: StartListening) {
  const recordsByIssueId = new Map<string, PrefetchRecord>();

  startListening({
    actionCreator: realtimeEventReceived,
    effect: ({ payload: { payload } }) => {
      if ("issueId" in payload) recordsByIssueId.delete(payload.issueId);
    },
  });

  startListening({
    matcher: isSessionEnded,
    effect: () => recordsByIssueId.clear(),
  });

  startListening({
    predicate: (action, state, previousState) =>
      issuesApi.endpoints.listAssignedIssues.matchFulfilled(action) ||
      selectConfirmedMyIssues(state) !== selectConfirmedMyIssues(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, pause }) => {
      cancelActiveListeners();
      await delay(PREFETCH_IDLE_DELAY_MS);

      for (const issue of listUrgentIssues(getState())) {
        if (isRecordCurrent(recordsByIssueId.get(issue.id), issue)) continue;
        await pause(dispatch(waitForRunningQueries()));
        if (selectIsOffline(getState())) return;
        if (await pause(dispatch(prefetchIssue(issue.id)))) {
          recordsByIssueId.set(issue.id, { updatedAt: issue.updatedAt, timestamp: Date.now() });
        }
      }
    },
  });
}
