import CheckCheck from "lucide-react-native/icons/check-check";
import FunnelX from "lucide-react-native/icons/funnel-x";
import SearchX from "lucide-react-native/icons/search-x";

import type { IssueQuery } from "@/api/issues.api";
import { RefreshableEmptyState } from "@/components/RefreshableEmptyState";
import { getSearchedKey } from "@/utils/issueFilter";

const NON_BREAKING_HYPHEN = "\u2011";

type EmptyIssueListProps = {
  query: IssueQuery;
  isFiltered: boolean;
  canWidenSearch: boolean;
  onSearchTitles: () => void;
  onWidenSearch: () => void;
  onClearFilter: () => void;
  onCreateIssue: () => void;
};

/** Says why the list is empty, and offers the step that is most likely to fill it. */
export function EmptyIssueList({
  query,
  isFiltered,
  canWidenSearch,
  onSearchTitles,
  onWidenSearch,
  onClearFilter,
  onCreateIssue,
}: EmptyIssueListProps) {
  const searchedKey = getSearchedKey(query);
  const clearFilterAction = { label: "Clear filters", onPress: onClearFilter };

  if (searchedKey) {
    return (
      <RefreshableEmptyState
        icon={SearchX}
        title={`No issue has the key ${searchedKey.replace("-", NON_BREAKING_HYPHEN)}`}
        message="Check the key, or look for it in titles."
        action={{ label: "Search titles instead", onPress: onSearchTitles }}
      />
    );
  }
  if (canWidenSearch) {
    return (
      <RefreshableEmptyState
        icon={SearchX}
        title={`No match for “${query.search}”`}
        message={`No title in this list contains it${isFiltered ? " with these filters" : ""}. It may be someone else’s issue.`}
        action={{ label: "Search all issues", onPress: onWidenSearch }}
      />
    );
  }
  if (query.search) {
    return (
      <RefreshableEmptyState
        icon={SearchX}
        title={`No match for “${query.search}”`}
        message={
          isFiltered
            ? "Try other words, or search without the filters."
            : "No title in your projects contains it. Try other words."
        }
        action={isFiltered ? clearFilterAction : undefined}
      />
    );
  }
  if (isFiltered) {
    return (
      <RefreshableEmptyState
        icon={FunnelX}
        title="No issues match these filters"
        message="Remove a filter to see more."
        action={clearFilterAction}
      />
    );
  }
  return (
    <RefreshableEmptyState
      icon={CheckCheck}
      tone="success"
      title="Nothing assigned to you"
      message="Issues show up here as soon as someone assigns them to you."
      action={{ label: "Create an issue", onPress: onCreateIssue }}
    />
  );
}
