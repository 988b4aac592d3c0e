import { fetchAllPages } from "./fetchAllPages";
import { generatedApi, type Comment } from "./generated";

export const commentsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** Loads all comments of one issue, because a reply on the last page belongs under any parent. */
    listIssueComments: build.query<Comment[], string>({
      queryFn: (issueId, _api, _options, sendRequest) =>
        fetchAllPages<Comment>(sendRequest, `/issues/${issueId}/comments`),
      providesTags: (_comments, _error, id) => [{ type: "CommentList", id }],
    }),
  }),
});

export const { useListIssueCommentsQuery } = commentsApi;
