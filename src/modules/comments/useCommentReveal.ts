import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { getThreadItemKey, type ThreadItem } from "./threadItems";

const REVEAL_DURATION_MS = 2500;
/** The keyboard resizes the list at every frame, so a scroll waits until the layout is at rest. */
const LAYOUT_SETTLE_DELAY_MS = 80;

type RevealTarget = { commentId: string; isHighlighted: boolean };

function createFocusTarget(commentId: string | undefined): RevealTarget | null {
  return commentId ? { commentId, isHighlighted: true } : null;
}

/**
 * Scrolls to a comment once it is in the list. For a moment afterwards it keeps that comment in
 * view, while the issue above it finishes loading or the keyboard opens.
 */
export function useCommentReveal(items: ThreadItem[], focusedCommentId: string | undefined) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isMotionReduced = useReducedMotion();
  const [target, setTarget] = useState(() => createFocusTarget(focusedCommentId));
  const [previousFocusedId, setPreviousFocusedId] = useState(focusedCommentId);
  if (focusedCommentId !== previousFocusedId) {
    setPreviousFocusedId(focusedCommentId);
    setTarget(createFocusTarget(focusedCommentId));
  }

  const index = target ? items.map(getThreadItemKey).indexOf(target.commentId) : -1;
  const scrollTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleScroll = useCallback(() => {
    clearTimeout(scrollTimerRef.current);
    if (!target || index === -1) return;
    scrollTimerRef.current = setTimeout(() => {
      const list = listRef.current;
      if (!list) return;
      const isTallerThanList = (list.getLayout(index)?.height ?? 0) > list.getWindowSize().height;
      const focusPosition = isTallerThanList ? 0 : 0.3;
      list.scrollToIndex({
        index,
        viewPosition: target.isHighlighted ? focusPosition : 1,
        animated: !target.isHighlighted && !isMotionReduced,
      });
    }, LAYOUT_SETTLE_DELAY_MS);
  }, [index, isMotionReduced, target]);

  useEffect(() => {
    if (index === -1) return;
    scheduleScroll();
    const expiryTimer = setTimeout(() => setTarget(null), REVEAL_DURATION_MS);
    return () => {
      clearTimeout(scrollTimerRef.current);
      clearTimeout(expiryTimer);
    };
  }, [index, scheduleScroll]);

  const revealComment = useCallback(
    (commentId: string) => setTarget({ commentId, isHighlighted: false }),
    [],
  );

  return {
    listRef,
    highlightedCommentId: target?.isHighlighted ? target.commentId : undefined,
    revealComment,
    /** Call when the list or its header has changed size. */
    scheduleScroll,
    cancelReveal: () => setTarget(null),
  };
}
