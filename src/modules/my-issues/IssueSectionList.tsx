import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { LayoutAnimation, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { IssueSort, StatusCategory } from "@/api/generated";
import type { IssueQuery } from "@/api/issues.api";
import { ListCell } from "@/components/ListCell";
import { NextPageRow } from "@/components/NextPageRow";
import { SectionHeader } from "@/components/SectionHeader";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { ANIMATION_DURATION_MS } from "@/styles/metrics";
import { STATUS_CATEGORY_LABELS } from "@/utils/statusCategories";

import { useStyles } from "./IssueSectionList.styles";
import type { IssueSection } from "./issueSections";
import { createListItems, getListItemKey, type ListItem } from "./listItems";
import { isLimitedToUser } from "./myIssuesQuery";
import { TriageRow } from "./TriageRow";
import { TriageSheet, type TriageTarget } from "./TriageSheet";
import { useCollapsedSections } from "./useCollapsedSections";

const SECTION_ANIMATION = LayoutAnimation.create(ANIMATION_DURATION_MS, "easeInEaseOut", "opacity");

type IssueSectionListProps = {
  sections: IssueSection[];
  query: IssueQuery;
  sort: IssueSort;
  footer: ReactElement | null;
};

export function IssueSectionList({ sections, query, sort, footer }: IssueSectionListProps) {
  const styles = useStyles();
  const isAssigneeShown = !isLimitedToUser(query, useCurrentUser().id);
  const isMotionReduced = useReducedMotion();
  const pullToRefresh = usePullToRefresh();
  const { collapsedSections, toggleSection } = useCollapsedSections(query.search);
  const [triageTarget, setTriageTarget] = useState<TriageTarget | null>(null);
  const { items, headerIndices } = useMemo(
    () => createListItems(sections, collapsedSections),
    [collapsedSections, sections],
  );

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, sort]);

  function animateSectionToggle(statusCategory: StatusCategory) {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(SECTION_ANIMATION);
    }
    toggleSection(statusCategory);
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case "header":
        return (
          <View style={styles.header}>
            <SectionHeader
              title={STATUS_CATEGORY_LABELS[item.section.statusCategory]}
              count={item.section.issueCount}
              isCollapsed={item.isCollapsed}
              onToggle={() => animateSectionToggle(item.section.statusCategory)}
            />
          </View>
        );
      case "issue":
        return (
          <TriageRow
            issue={item.issue}
            isFirst={item.isFirst}
            isLast={item.isLast}
            search={query.search ?? ""}
            isAssigneeShown={isAssigneeShown}
            onTriage={setTriageTarget}
          />
        );
      case "nextPage":
        return <NextPageRow {...item.nextPage} />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="issue-list"
        data={items}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        keyExtractor={getListItemKey}
        getItemType={(item) => item.type}
        stickyHeaderIndices={headerIndices}
        ListFooterComponent={footer}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...pullToRefresh}
      />
      {triageTarget && <TriageSheet target={triageTarget} onTargetChange={setTriageTarget} />}
    </>
  );
}
