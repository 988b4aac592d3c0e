import { useState } from "react";

import { useAppDispatch } from "@/store/hooks";
import { refetchActiveQueries } from "@/store/connection.thunks";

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
