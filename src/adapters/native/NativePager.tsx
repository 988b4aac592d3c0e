import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";

import type { PagerProps } from "@/adapters/types";

import { styles } from "./NativePager.styles";

/** Makes PagerView, which is uncontrolled, follow pageIndex. */
export function NativePager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (nativePageIndexRef.current === pageIndex) return;
    nativePageIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  // PagerView also emits this event on mount and after setPage.
  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent) {
    nativePageIndexRef.current = position;
    if (position !== pageIndex) onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
    >
      {/* PagerView sizes each child by overriding its style prop, so each must be a View. */}
      {children.map((page) => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}
