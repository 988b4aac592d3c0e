import { useEffect } from "react";

import { Button } from "./Button";
import { ListFooterSpinner } from "./ListFooterSpinner";

export type NextPageRowProps = { hasFailed: boolean; isFetching: boolean; onLoad: () => void };

/** An item of a virtualised list that loads the next page when it scrolls near the viewport. */
export function NextPageRow({ hasFailed, isFetching, onLoad }: NextPageRowProps) {
  useEffect(() => {
    if (!hasFailed && !isFetching) onLoad();
  }, [hasFailed, isFetching, onLoad]);

  if (!hasFailed) return <ListFooterSpinner />;
  return <Button variant="text" label="Couldn’t load more. Try again" onPress={() => onLoad()} />;
}
