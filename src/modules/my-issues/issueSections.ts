import type { IssueSort, IssueSummary, StatusCategory } from "@/api/generated";
import type { IssueQuery } from "@/api/issues.api";
import type { NextPageRowProps } from "@/components/NextPageRow";
import type { Catalog } from "@/utils/catalog";
import { createIssuePredicate } from "@/utils/issueFilter";
import { sortIssues } from "@/utils/issueSort";
import { STATUS_CATEGORIES } from "@/utils/statusCategories";

export type IssueSection = {
  statusCategory: StatusCategory;
  issues: IssueSummary[];
  /** Exceeds issues.length while the server has further pages. */
  issueCount: number;
  nextPage?: NextPageRowProps;
};

/** Done shows the most recent first, whatever the list's sort. */
export function getSectionSort(statusCategory: StatusCategory, sort: IssueSort): IssueSort {
  return statusCategory === "done" ? "updated" : sort;
}

export function groupIssuesByStatusCategory(
  issues: IssueSummary[],
  catalog: Catalog,
  sort: IssueSort,
): IssueSection[] {
  return STATUS_CATEGORIES.map((statusCategory) => {
    const sectionIssues = issues.filter(createIssuePredicate({ statusCategory }, catalog));
    return {
      statusCategory,
      issues: sortIssues(sectionIssues, getSectionSort(statusCategory, sort)),
      issueCount: sectionIssues.length,
    };
  });
}

/** Keeps the order, so that a keystroke costs one pass and no sort. */
export function filterSections(
  sections: IssueSection[],
  query: IssueQuery,
  catalog: Catalog,
): IssueSection[] {
  const isMatch = createIssuePredicate(query, catalog);
  return sections.map(({ statusCategory, issues }) => {
    const matchingIssues = issues.filter(isMatch);
    return { statusCategory, issues: matchingIssues, issueCount: matchingIssues.length };
  });
}

export function countIssues(sections: IssueSection[]): number {
  return sections.reduce((total, section) => total + section.issueCount, 0);
}

/** "5 open · 1 overdue". */
export function summarizeOpenIssues(sections: IssueSection[], today: string): string {
  const openIssues = sections.flatMap((section) =>
    section.statusCategory === "done" ? [] : section.issues,
  );
  const overdueCount = openIssues.filter(
    ({ dueDate }) => dueDate !== null && dueDate < today,
  ).length;
  return `${openIssues.length} open${overdueCount > 0 ? ` · ${overdueCount} overdue` : ""}`;
}
