/** "1 issue", "1,204 issues". For nouns whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-GB")} ${noun}${count === 1 ? "" : "s"}`;
}
