import type { ComponentProps } from "react";
import { RefreshControl } from "react-native";

import { usePullToRefresh } from "@/hooks/usePullToRefresh";

import { EmptyState } from "./EmptyState";

/** An EmptyState with the pull to refresh of the list that it replaces. */
export function RefreshableEmptyState(props: ComponentProps<typeof EmptyState>) {
  const pullToRefresh = usePullToRefresh();
  return <EmptyState {...props} refreshControl={<RefreshControl {...pullToRefresh} />} />;
}
