import type { Username } from "../logins";
import type { IssueKey } from "./types";

interface IssueDetails {
  reporter?: Username;
  /** Relative to the day of seeding; negative values are in the past. */
  dueInDays?: number;
  parentKey?: IssueKey;
}

export const ISSUE_DETAILS: Record<IssueKey, IssueDetails> = {
  "OPS-18": { reporter: "priya" },
  "OPS-35": { reporter: "aiko", dueInDays: 1 },
  "OPS-37": { reporter: "lena", dueInDays: 3 },
  "OPS-38": { dueInDays: 6 },
  "OPS-39": { dueInDays: 2 },
  "OPS-41": { dueInDays: 9 },
  "OPS-42": { reporter: "dev", dueInDays: -2 },
  "OPS-43": { reporter: "maya", parentKey: "OPS-42", dueInDays: -1 },
  "OPS-44": { reporter: "maya", dueInDays: 4 },
  "OPS-46": { reporter: "maya", parentKey: "OPS-42" },
  "OPS-47": { dueInDays: 23 },
  "WEB-106": { dueInDays: 14 },
  "WEB-109": { reporter: "aiko", dueInDays: 16 },
  "WEB-113": { dueInDays: 1 },
  "WEB-115": { dueInDays: -1 },
  "WEB-118": { reporter: "priya", dueInDays: 0 },
  "WEB-119": { dueInDays: 18 },
  "APP-7": { reporter: "priya", dueInDays: 11 },
  "APP-23": { parentKey: "APP-30" },
  "APP-24": { dueInDays: 2 },
  "APP-26": { dueInDays: 30 },
  "APP-27": { parentKey: "APP-30", dueInDays: 5 },
  "APP-30": { dueInDays: 12 },
  "APP-31": { reporter: "jonas" },
  "APP-35": { dueInDays: 3 },
};

export const ISSUE_LINKS = [
  { fromKey: "OPS-42", relation: "blocks", toKey: "APP-7" },
  { fromKey: "OPS-37", relation: "relates_to", toKey: "OPS-18" },
  { fromKey: "OPS-37", relation: "blocks", toKey: "OPS-44" },
  { fromKey: "OPS-35", relation: "relates_to", toKey: "OPS-9" },
  { fromKey: "WEB-118", relation: "relates_to", toKey: "OPS-28" },
] as const;
