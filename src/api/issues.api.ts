import { fetchAllPages } from "./fetchAllPages";
import {
  generatedApi,
  type CountIssuesApiArg,
  type IssuePage,
  type IssueSort,
  type IssueSummary,
} from "./generated";

/** The search, scope and filter parameters that lists and counts share. */
export type IssueQuery = CountIssuesApiArg;
export type IssueListQuery = IssueQuery & { sort: IssueSort };

export const issuesApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getIssue: { providesTags: (_issue, _error, { id }) => [{ type: "Issue", id }] },
      countIssues: { providesTags: ["IssueCounts"] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Loads all issues of one assignee, so that the device can search and sort them. */
      listAssignedIssues: build.query<IssueSummary[], string>({
        // No edit changes the creation order, so no row is skipped or repeated between pages.
        queryFn: (assigneeId, _api, _options, sendRequest) =>
          fetchAllPages<IssueSummary>(sendRequest, "/issues", { assigneeId, sort: "created" }),
        providesTags: ["IssueList"],
      }),

      /** The result is null if no issue of the user's projects has the key. */
      findIssueId: build.query<string | null, string>({
        query: (issueKey) => ({ url: "/issues", params: { search: issueKey } }),
        transformResponse: (page: IssuePage) => page.items[0]?.id ?? null,
      }),

      listIssuePages: build.infiniteQuery<IssuePage, IssueListQuery, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: "/issues",
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ["IssueList"],
      }),
    }),
  });

export const {
  useCountIssuesQuery,
  useFindIssueIdQuery,
  useGetIssueQuery,
  useListAssignedIssuesQuery,
  useListIssuePagesInfiniteQuery,
} = issuesApi;
