import { generatedApi, type Comment, type CommentPage } from "./generated";
import { LIMITS } from "./limits.generated";

export const commentsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Loads all comments of one issue, because a reply on the last page belongs under any parent. */
    listIssueComments: build.query<Comment[], string>({
      queryFn: async (issueId, _api, _options, sendRequest) => {
        const comments: Comment[] = [];
        let cursor: string | null = null;
        do {
          const params = { limit: LIMITS.pageSize, cursor };
          const { data, error } = await sendRequest({
            url: `/issues/${issueId}/comments`,
            params,
          });
          if (error) return { error };
          const page = data as CommentPage;
          comments.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: comments };
      },
      providesTags: (_comments, _error, id) => [{ type: "CommentList", id }],
    }),
  }),
});

export const { useListIssueCommentsQuery } = commentsApi;
