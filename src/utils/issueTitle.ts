import { LIMITS } from "@/api/limits.generated";

/** Returns text as the server stores it: on one line and without outer spaces. */
export function normalizeTitle(text: string): string {
  return text.replace(/[\r\n]+/g, " ").trim();
}

/** Counts code points, as the server does. */
export function getTitleLength(text: string): number {
  return Array.from(normalizeTitle(text)).length;
}

export function isValidTitle(text: string): boolean {
  const titleLength = getTitleLength(text);
  return titleLength > 0 && titleLength <= LIMITS.titleLength;
}
