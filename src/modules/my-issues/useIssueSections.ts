import { useEffect, useMemo } from "react";

import type { IssueSort } from "@/api/generated";
import { useListAssignedIssuesQuery, type IssueQuery } from "@/api/issues.api";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { selectCatalog, selectProjectsQuery } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";
import { selectMyIssues } from "@/store/issues/issues.selectors";
import { getSearchedKey, prepareTitleSearch } from "@/utils/issueFilter";

import { countIssues, filterSections, groupIssuesByStatusCategory } from "./issueSections";
import { isLimitedToUser } from "./myIssuesQuery";
import { useServerSections } from "./useServerSections";

const SERVER_SEARCH_DELAY_MS = 150;

/** All of the user's own issues, grouped and sorted on the device. */
function useOwnSections(sort: IssueSort) {
  const issuesQuery = useListAssignedIssuesQuery(useCurrentUser().id);
  const projectsQuery = useAppSelector(selectProjectsQuery);
  const catalog = useAppSelector(selectCatalog);
  const issues = useAppSelector(selectMyIssues);
  const hasProjects = projectsQuery.data !== undefined;

  useEffect(() => prepareTitleSearch(issues ?? []), [issues]);

  const sections = useMemo(
    () => (issues && hasProjects ? groupIssuesByStatusCategory(issues, catalog, sort) : undefined),
    [catalog, hasProjects, issues, sort],
  );

  return {
    sections,
    error: issuesQuery.error ?? projectsQuery.error,
    isFetching: issuesQuery.isFetching || projectsQuery.isLoading,
  };
}

/**
 * The sections that query selects, or undefined until they are known. The device answers when the
 * user's own issues are enough, and the server otherwise.
 */
export function useIssueSections(query: IssueQuery, sort: IssueSort) {
  const user = useCurrentUser();
  const catalog = useAppSelector(selectCatalog);
  const own = useOwnSections(sort);

  const ownMatches = useMemo(
    () => own.sections && filterSections(own.sections, query, catalog),
    [catalog, own.sections, query],
  );
  const isOwnKey = getSearchedKey(query) !== null && countIssues(ownMatches ?? []) > 0;
  const isLocal = !own.sections || isOwnKey || isLimitedToUser(query, user.id);

  const isTyping = useDebouncedValue(query.search, SERVER_SEARCH_DELAY_MS) !== query.search;
  const server = useServerSections(isLocal || isTyping ? null : query, sort);

  const result = isLocal ? { ...own, sections: ownMatches } : server;
  return { ...result, isLocal, ownSections: own.sections };
}
