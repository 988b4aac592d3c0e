import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type PointerEvent,
  type UIEvent,
} from "react";

import type { PagerProps } from "@/adapters/types";

const MOUSE_SWIPE_DISTANCE = 40;

const pagerStyle: CSSProperties = {
  flex: 1,
  minHeight: 0,
  display: "flex",
  overflow: "auto hidden",
  overscrollBehaviorX: "contain",
  scrollSnapType: "x mandatory",
  userSelect: "none",
};

const pageStyle: CSSProperties = {
  flex: "0 0 100%",
  minWidth: 0,
  position: "relative",
  display: "flex",
  flexDirection: "column",
  scrollSnapAlign: "start",
  scrollSnapStop: "always",
};

/** Touch and wheel input use the browser's scroll snapping; a mouse drag turns one page. */
export function PreviewPager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<HTMLDivElement>(null);
  const dragStartXRef = useRef<number | null>(null);

  const scrollToPage = useEffectEvent((behavior: ScrollBehavior) => {
    const pager = pagerRef.current;
    pager?.scrollTo({ left: pageIndex * pager.clientWidth, behavior });
  });

  // The observer also fires on mount and when a hidden tab is shown again.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => scrollToPage("instant"));
    if (pagerRef.current) observer.observe(pagerRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => scrollToPage("smooth"), [pageIndex]);

  function selectPage(nextPageIndex: number) {
    if (nextPageIndex !== pageIndex && children[nextPageIndex]) onPageChange(nextPageIndex);
  }

  function handleScrollEnd({ target, currentTarget }: UIEvent<HTMLDivElement>) {
    if (target !== currentTarget) return;
    selectPage(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth));
  }

  function handlePointerDown(event: PointerEvent<HTMLDivElement>) {
    dragStartXRef.current = event.pointerType === "mouse" ? event.clientX : null;
  }

  function handlePointerMove(event: PointerEvent<HTMLDivElement>) {
    if (dragStartXRef.current === null || event.buttons !== 1) return;
    const distance = dragStartXRef.current - event.clientX;
    if (Math.abs(distance) < MOUSE_SWIPE_DISTANCE) return;
    dragStartXRef.current = null;
    // Capturing the pointer keeps the release from clicking the element under it.
    event.currentTarget.setPointerCapture(event.pointerId);
    selectPage(pageIndex + Math.sign(distance));
  }

  return (
    <div
      ref={pagerRef}
      data-testid="pager"
      style={pagerStyle}
      onScrollEnd={handleScrollEnd}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={() => (dragStartXRef.current = null)}
    >
      {children.map((page, index) => (
        <div key={page.key} style={pageStyle} aria-hidden={index !== pageIndex}>
          {page}
        </div>
      ))}
    </div>
  );
}
