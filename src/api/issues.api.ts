import {
  generatedApi,
  type CountIssuesApiArg,
  type IssuePage,
  type IssueSort,
  type IssueSummary,
} from "./generated";
import { LIMITS } from "./limits.generated";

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
        queryFn: async (assigneeId, _api, _options, sendRequest) => {
          const issues: IssueSummary[] = [];
          let cursor: string | null = null;
          do {
            // No edit changes the creation order, so no row is skipped or repeated between pages.
            const params = { assigneeId, sort: "created", limit: LIMITS.pageSize, cursor };
            const { data, error } = await sendRequest({ url: "/issues", params });
            if (error) return { error };
            const page = data as IssuePage;
            issues.push(...page.items);
            cursor = page.nextCursor;
          } while (cursor);
          return { data: issues };
        },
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
