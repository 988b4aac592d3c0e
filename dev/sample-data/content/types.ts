import type { Username } from "../logins";
import type { COLUMNS, ISSUE_TYPES, LabelName, ProjectKey } from "./projects";

export type IssueKey = `${ProjectKey}-${number}`;

export type IssueRow = [
  number: number,
  title: string,
  typeName: (typeof ISSUE_TYPES)[number]["name"],
  priority: "lowest" | "low" | "medium" | "high" | "highest",
  assignee: Username | null,
  ...labelNames: LabelName[],
];

export interface SampleBoard {
  projectKey: ProjectKey;
  name: string;
  defaultReporter: Username;
  issuesByColumn: Record<(typeof COLUMNS)[number]["name"], IssueRow[]>;
}
