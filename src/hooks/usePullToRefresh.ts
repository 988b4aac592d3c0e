import { useState } from "react";

import { refetchActiveQueries } from "@/store/connection.thunks";
import { useAppDispatch } from "@/store/hooks";

/** Returns the `refreshing` and `onRefresh` props of a list. A pull refetches all that is shown. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await dispatch(refetchActiveQueries());
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refresh };
}
