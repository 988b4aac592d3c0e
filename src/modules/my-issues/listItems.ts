import type { IssueSummary, StatusCategory } from "@/api/generated";
import type { NextPageRowProps } from "@/components/NextPageRow";

import type { IssueSection } from "./issueSections";

export type ListItem =
  | { type: "header"; section: IssueSection; isCollapsed: boolean }
  | { type: "issue"; issue: IssueSummary; isFirst: boolean; isLast: boolean }
  | { type: "nextPage"; section: IssueSection; nextPage: NextPageRowProps };

export function createListItems(sections: IssueSection[], collapsedSections: StatusCategory[]) {
  const items: ListItem[] = [];
  const headerIndices: number[] = [];

  for (const section of sections) {
    const isCollapsed = collapsedSections.includes(section.statusCategory);
    headerIndices.push(items.length);
    items.push({ type: "header", section, isCollapsed });
    if (isCollapsed) continue;

    const lastIndex = section.issues.length - 1;
    section.issues.forEach((issue, index) => {
      items.push({ type: "issue", issue, isFirst: index === 0, isLast: index === lastIndex });
    });
    if (section.nextPage) items.push({ type: "nextPage", section, nextPage: section.nextPage });
  }
  return { items, headerIndices };
}

/**
 * FlashList holds the scroll position by following the key of the first visible row. An edit can
 * move that row far away, so the key changes with the edit and the list stays where it is.
 */
export function getListItemKey(item: ListItem): string {
  if (item.type === "issue") return `${item.issue.id}:${item.issue.updatedAt}`;
  return `${item.type}:${item.section.statusCategory}`;
}
