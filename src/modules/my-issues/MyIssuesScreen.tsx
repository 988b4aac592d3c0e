import { useNavigation } from "@react-navigation/native";
import Globe from "lucide-react-native/icons/globe";
import { useMemo, useState } from "react";

import { Banner } from "@/components/Banner";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { FloatingButton } from "@/components/FloatingButton";
import { QueryPlaceholder } from "@/components/QueryPlaceholder";
import { Screen } from "@/components/Screen";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { useToday } from "@/hooks/useToday";
import { ActiveFilterChips } from "@/modules/issue-filter/ActiveFilterChips";
import { FilterSheet } from "@/modules/issue-filter/FilterSheet";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { countFilterValues, EMPTY_FILTER } from "@/utils/issueFilter";
import { formatCount } from "@/utils/plural";

import { EmptyIssueList } from "./EmptyIssueList";
import { IssueSectionList } from "./IssueSectionList";
import { countIssues, summarizeOpenIssues } from "./issueSections";
import { MyIssuesHeader } from "./MyIssuesHeader";
import { createMyIssuesQuery, EMPTY_SEARCH } from "./myIssuesQuery";
import { SavedViews } from "./SavedViews";
import { SearchAllButton } from "./SearchAllButton";
import { SortSheet } from "./SortSheet";
import { useIssueSections } from "./useIssueSections";
import { useMyIssuesFilter } from "./useMyIssuesFilter";

export function MyIssuesScreen() {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const today = useToday();
  const runIfOnline = useOnlineGuard();
  const isOffline = useAppSelector(selectIsOffline);
  const sort = useAppSelector((state) => state.myIssues.sort);
  const filterProps = useMyIssuesFilter();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const [openSheet, setOpenSheet] = useState<"sort" | "filter" | null>(null);

  const { filter } = filterProps;
  const query = useMemo(
    () => createMyIssuesQuery(filter, search, userId),
    [filter, search, userId],
  );
  const { sections, ownSections, isLocal, error, isFetching } = useIssueSections(query, sort);
  const matchCount = sections && countIssues(sections);
  const isFiltered = countFilterValues(filter) > 0;
  const canWidenSearch = Boolean(query.search && query.assigneeId?.length);

  const widenSearch = () => setSearch({ ...search, isWidened: true });
  const openNewIssue = () => runIfOnline(() => navigation.navigate("NewIssue"));

  function getSummary() {
    if (!ownSections || matchCount === undefined) return undefined;
    if (!isLocal) return formatCount(matchCount, "issue");
    if (isFiltered || query.search) return `${matchCount} of ${countIssues(ownSections)}`;
    return matchCount > 0 ? summarizeOpenIssues(ownSections, today) : undefined;
  }

  function renderContent() {
    if (!sections) {
      return (
        <QueryPlaceholder
          subject={isLocal ? "your issues" : "these issues"}
          offlineMessage={
            isLocal
              ? undefined
              : "Only your own issues are kept on this phone. Connect to look through the rest."
          }
          error={error}
          isFetching={isFetching}
        />
      );
    }
    if (matchCount === 0) {
      return (
        <EmptyIssueList
          query={query}
          isFiltered={isFiltered}
          canWidenSearch={canWidenSearch}
          onSearchTitles={() => setSearch({ ...search, isTitleOnly: true })}
          onWidenSearch={widenSearch}
          onClearFilter={() => filterProps.onChange(EMPTY_FILTER)}
          onCreateIssue={openNewIssue}
        />
      );
    }
    const footer = canWidenSearch ? (
      <SearchAllButton searchTerm={search.text.trim()} onPress={widenSearch} />
    ) : null;
    return <IssueSectionList sections={sections} query={query} sort={sort} footer={footer} />;
  }

  return (
    <Screen>
      <MyIssuesHeader
        summary={getSummary()}
        searchText={search.text}
        filter={filter}
        onSearchChange={(text) =>
          setSearch(text.trim() ? { ...search, text } : { ...EMPTY_SEARCH, text })
        }
        onSortPress={() => setOpenSheet("sort")}
        onFilterPress={() => setOpenSheet("filter")}
      />
      {sections && <ConnectionBanner hasStaleData={error !== undefined && !isFetching} />}
      {search.isWidened && (
        <Banner
          tone="primary"
          icon={Globe}
          title="Searching all issues"
          action={{
            label: "Back to my list",
            onPress: () => setSearch({ ...search, isWidened: false }),
          }}
        />
      )}
      <ActiveFilterChips {...filterProps} />
      {renderContent()}
      {sections && !query.search && (
        <FloatingButton label="New issue" isDisabled={isOffline} onPress={openNewIssue} />
      )}
      {openSheet === "sort" && <SortSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === "filter" && (
        <FilterSheet
          {...filterProps}
          matchCount={matchCount}
          defaultAssigneeLabel="Me"
          onClose={() => setOpenSheet(null)}
        >
          <SavedViews />
        </FilterSheet>
      )}
    </Screen>
  );
}
