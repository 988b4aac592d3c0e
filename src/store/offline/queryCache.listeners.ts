import { baseApi } from "@/api/base.api";
import { toApiError } from "@/api/errors";
import type { ListProjectsApiResponse } from "@/api/generated";
import { projectsApi } from "@/api/projects.api";

import { selectProjectsQuery } from "../catalog.selectors";
import { resyncRequested } from "../connection.slice";
import { selectCurrentUser } from "../session/session.slice";
import type { AppThunk, RootState, StartListening } from "../types";
import { createQueryStorage, eraseQueryCaches } from "./queryStorage";

type QueryEntry = NonNullable<RootState["api"]["queries"][string]>;

/** Evicted last, because My Issues cannot be shown without them. */
const PINNED_ENDPOINTS = ["listProjects", "listAssignedIssues"];

/** The queries that stay readable offline and after a restart. */
const STORED_ENDPOINTS = [
  ...PINNED_ENDPOINTS,
  "countIssues",
  "findIssueId",
  "getIssue",
  "getNotificationPrefs",
  "listIssueComments",
  "listIssuePages",
  "listNotificationPages",
  "listTimeEntries",
];

/** Serialising a long list takes several frames, so a burst of changes is written once. */
const WRITE_DELAY_MS = 300;

function isStoredEntry({ endpointName = "", originalArgs }: QueryEntry) {
  const isSearch = typeof originalArgs === "object" && !!originalArgs && "search" in originalArgs;
  return STORED_ENDPOINTS.includes(endpointName) && !isSearch;
}

/** Fills a new query with its stored result, unless the server answers first. */
const restoreQuery =
  (userId: string, queryKey: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const value = await createQueryStorage(userId).read(queryKey);
    const entry = getState().api.queries[queryKey];
    if (value === undefined || !entry || entry.data !== undefined) return;
    if (selectCurrentUser(getState())?.id !== userId) return;

    // Stored entries come from many endpoints, which upsertQueryEntries can only type one by one.
    const storedEntry = {
      endpointName: entry.endpointName,
      arg: entry.originalArgs,
      value,
    } as never;
    dispatch(baseApi.util.upsertQueryEntries([storedEntry], { keepRequestState: true }));
  };

const storeQuery =
  (userId: string, queryKey: string): AppThunk<Promise<void>> =>
  async (_dispatch, getState) => {
    const entry = getState().api.queries[queryKey];
    if (entry?.data === undefined || selectCurrentUser(getState())?.id !== userId) return;

    const storage = createQueryStorage(userId);
    const isGone = toApiError(entry.error).code === "not_found";
    const isPinned = PINNED_ENDPOINTS.includes(entry.endpointName ?? "");
    await (isGone ? storage.remove(queryKey) : storage.write(queryKey, entry.data, isPinned));
  };

async function readStoredProjects(state: RootState, queryKey: string) {
  const user = selectCurrentUser(state);
  if (!user) return undefined;
  return (await createQueryStorage(user.id).read(queryKey)) as ListProjectsApiResponse | undefined;
}

export function addQueryCacheListeners(startListening: StartListening) {
  const scheduledQueryKeys = new Set<string>();

  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const userId = selectCurrentUser(getState())?.id;
      if (!userId) return;

      const previousEntries = getOriginalState().api.queries;
      for (const [queryKey, entry] of Object.entries(getState().api.queries)) {
        if (!entry || entry === previousEntries[queryKey] || !isStoredEntry(entry)) continue;
        if (entry.data === undefined) {
          if (!previousEntries[queryKey]) dispatch(restoreQuery(userId, queryKey));
        } else if (entry.status !== "pending" && !scheduledQueryKeys.has(queryKey)) {
          scheduledQueryKeys.add(queryKey);
          setTimeout(() => {
            scheduledQueryKeys.delete(queryKey);
            dispatch(storeQuery(userId, queryKey));
          }, WRITE_DELAY_MS);
        }
      }
    },
  });

  // A user who is removed from a project must not keep its issues on the device.
  startListening({
    matcher: projectsApi.endpoints.listProjects.matchFulfilled,
    effect: async ({ meta, payload }, { dispatch, getOriginalState }) => {
      const previousState = getOriginalState();
      // At launch the server can answer before the stored projects have been restored.
      const previousProjects =
        selectProjectsQuery(previousState).data ??
        (await readStoredProjects(previousState, meta.arg.queryCacheKey));
      const projectIds = new Set(payload.items.map(({ id }) => id));
      if (!previousProjects?.items.some(({ id }) => !projectIds.has(id))) return;
      dispatch(resyncRequested());
      await eraseQueryCaches();
    },
  });
}
