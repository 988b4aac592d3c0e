import sanitizeHtml from "sanitize-html";

/** Returns the largest number of elements that are open at once in `html`. */
export function measureNestingDepth(html: string): number {
  let depth = 0;
  let maxDepth = 0;
  sanitizeHtml(html, {
    onOpenTag: () => {
      depth += 1;
      maxDepth = Math.max(maxDepth, depth);
    },
    onCloseTag: () => {
      depth -= 1;
    },
  });
  return maxDepth;
}
