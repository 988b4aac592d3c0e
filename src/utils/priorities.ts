import type { Priority } from "@/api/generated";

/** Highest first. */
export const PRIORITIES: readonly Priority[] = ["highest", "high", "medium", "low", "lowest"];

export const PRIORITY_LABELS: Record<Priority, string> = {
  highest: "Highest",
  high: "High",
  medium: "Medium",
  low: "Low",
  lowest: "Lowest",
};
