import type { Issue, IssueSummary } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { createIssuePredicate } from "@/utils/issueFilter";

import { selectCatalog } from "../catalog.selectors";
import type { AppThunk } from "../types";
import { getRelatedIssues } from "./issues.selectors";
import { moveIssueInCounts } from "./overlay";

const { endpoints, util } = issuesApi;

// The recipes below return new values built from the current state. Rows that did not change keep
// their identity that way, and so do not render again.

export function toIssueSummary(issue: Issue): IssueSummary {
  const { descriptionHtml, isWatching, parent, subIssues, links, attachments, ...summary } = issue;
  return summary;
}

/** Removes issueId from every cached list, and puts `replacement` in those where it belongs. */
export const writeIssueToLists =
  (issueId: string, replacement: IssueSummary | null): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const isOtherIssue = (issue: IssueSummary) => issue.id !== issueId;

    for (const userId of util.selectCachedArgsForQuery(state, "listAssignedIssues")) {
      const issues = endpoints.listAssignedIssues.select(userId)(state).data;
      const addedIssues = replacement?.assigneeId === userId ? [replacement] : [];
      if (!issues || (addedIssues.length === 0 && issues.every(isOtherIssue))) continue;
      const nextIssues = [...issues.filter(isOtherIssue), ...addedIssues];
      dispatch(util.updateQueryData("listAssignedIssues", userId, () => nextIssues));
    }

    for (const query of util.selectCachedArgsForQuery(state, "listIssuePages")) {
      const data = endpoints.listIssuePages.select(query)(state).data;
      const belongsInList = createIssuePredicate(query, selectCatalog(state));
      const addedIssues = replacement && belongsInList(replacement) ? [replacement] : [];
      const isAbsent = data?.pages.every((page) => page.items.every(isOtherIssue));
      if (!data || (addedIssues.length === 0 && isAbsent)) continue;
      // Readers sort the rows, so the first page can take the issue wherever it ranks.
      const pages = data.pages.map((page, pageIndex) => ({
        ...page,
        items: [...page.items.filter(isOtherIssue), ...(pageIndex === 0 ? addedIssues : [])],
      }));
      dispatch(util.updateQueryData("listIssuePages", query, () => ({ ...data, pages })));
    }
  };

/** Updates the issue's own detail, and its row as a parent, sub-issue or link of other issues. */
export const writeIssueToDetails =
  (issue: Issue): AppThunk =>
  (dispatch, getState) => {
    const summary = toIssueSummary(issue);
    const replaceIfSame = (related: IssueSummary) => (related.id === issue.id ? summary : related);

    for (const query of util.selectCachedArgsForQuery(getState(), "getIssue")) {
      const cached = endpoints.getIssue.select(query)(getState()).data;
      if (cached?.id === issue.id) {
        dispatch(util.updateQueryData("getIssue", query, () => issue));
      } else if (cached && getRelatedIssues(cached).some((related) => related.id === issue.id)) {
        dispatch(
          util.updateQueryData("getIssue", query, () => ({
            ...cached,
            parent: cached.parent && replaceIfSame(cached.parent),
            subIssues: cached.subIssues.map(replaceIfSame),
            links: cached.links.map((link) => ({ ...link, issue: replaceIfSame(link.issue) })),
          })),
        );
      }
    }
  };

/** Applies a confirmed change to the cached counts, so that they hold until their refetch ends. */
export const writeIssueToCounts =
  (before: IssueSummary, after: IssueSummary): AppThunk =>
  (dispatch, getState) => {
    for (const query of util.selectCachedArgsForQuery(getState(), "countIssues")) {
      const isCounted = createIssuePredicate(query, selectCatalog(getState()));
      dispatch(
        util.updateQueryData("countIssues", query, (counts) =>
          moveIssueInCounts(counts, before, after, isCounted),
        ),
      );
    }
  };
