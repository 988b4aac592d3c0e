import type { Column } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import type { IssueFilter } from "@/utils/issueFilter";

import { createColumnQuery } from "./columnQuery";

type ColumnBannerProps = { column: Column; filter: IssueFilter; hasStaleCounts: boolean };

/** The connection banner for the current column. Without cached cards, the page gives the reason. */
export function ColumnBanner({ column, filter, hasStaleCounts }: ColumnBannerProps) {
  const { currentData, isError } = issuesApi.endpoints.listIssuePages.useInfiniteQueryState(
    createColumnQuery(column, filter),
  );
  return currentData ? <ConnectionBanner hasStaleData={isError || hasStaleCounts} /> : null;
}
