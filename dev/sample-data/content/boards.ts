import { CUSTOMER_APP_BOARDS } from "./customer-app-boards";
import { OPERATIONS_BOARDS } from "./operations-boards";
import type { ProjectKey } from "./projects";
import { WEBSITE_BOARDS } from "./website-boards";

export const BOARDS = [...OPERATIONS_BOARDS, ...WEBSITE_BOARDS, ...CUSTOMER_APP_BOARDS];

/** Returns 0 for a project without issues. */
export function getLastIssueNumber(projectKey: ProjectKey): number {
  const rows = BOARDS.filter((board) => board.projectKey === projectKey).flatMap((board) =>
    Object.values(board.issuesByColumn).flat(),
  );
  return Math.max(0, ...rows.map(([number]) => number));
}
