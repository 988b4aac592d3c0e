import { BOARDS, getLastIssueNumber } from "./boards";
import { DESCRIPTIONS } from "./descriptions";
import { DAY, HOUR } from "./durations";
import { ISSUE_DETAILS } from "./issue-details";
import { NOTIFICATIONS } from "./notifications";
import { COLUMNS } from "./projects";
import type { IssueKey, IssueRow, SampleBoard } from "./types";

/** The content tables joined into one record per issue. */
export const ISSUES = BOARDS.flatMap((board) =>
  COLUMNS.flatMap(({ name }) =>
    board.issuesByColumn[name].map((row) => expandIssueRow(board, name, row)),
  ),
);

function expandIssueRow(board: SampleBoard, columnName: string, row: IssueRow) {
  const [number, title, typeName, priority, assignee, ...labelNames] = row;
  const key: IssueKey = `${board.projectKey}-${number}`;
  // Each project gained one issue a day.
  const createdMinutesAgo = (getLastIssueNumber(board.projectKey) - number) * DAY + 4 * HOUR;
  const lastNotification = NOTIFICATIONS.find(({ issueKey }) => issueKey === key);
  return {
    key,
    projectKey: board.projectKey,
    boardName: board.name,
    columnName,
    title,
    typeName,
    priority,
    assignee,
    labelNames,
    reporter: board.defaultReporter,
    descriptionHtml: DESCRIPTIONS[key]?.join("") ?? "",
    createdMinutesAgo,
    updatedMinutesAgo: lastNotification?.minutesAgo ?? Math.round(createdMinutesAgo * 0.8),
    ...ISSUE_DETAILS[key],
  };
}
