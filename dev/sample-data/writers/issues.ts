import { subMinutes } from "date-fns";

import * as schema from "../../../server/src/database/schema";
import { addWatchers } from "../../../server/src/modules/issues/watches.service";
import { foldText } from "../../../server/src/utils/fold-text";
import { ISSUE_LINKS } from "../content/issue-details";
import { ISSUES } from "../content/issues";
import { getSampleId } from "../sample-id";
import { formatDateAfter } from "./dates";
import type { SeedContext } from "./types";

export async function insertIssues({ transaction, now }: SeedContext): Promise<void> {
  await transaction.insert(schema.issues).values(ISSUES.map((issue) => buildIssueRow(issue, now)));
  await transaction.insert(schema.issueLabels).values(
    ISSUES.flatMap(({ key, projectKey, labelNames }) =>
      labelNames.map((name) => ({
        issueId: getSampleId("issue", key),
        labelId: getSampleId("label", projectKey, name),
      })),
    ),
  );
  await transaction.insert(schema.issueLinks).values(
    ISSUE_LINKS.map(({ fromKey, relation, toKey }) => ({
      id: getSampleId("link", fromKey, toKey),
      fromIssueId: getSampleId("issue", fromKey),
      toIssueId: getSampleId("issue", toKey),
      relation,
      createdBy: getSampleId("user", "maya"),
    })),
  );
  for (const { key, reporter, assignee } of ISSUES) {
    const watcherIds = [reporter, assignee ?? reporter].map((name) => getSampleId("user", name));
    await addWatchers(transaction, getSampleId("issue", key), watcherIds);
  }
}

function buildIssueRow(issue: (typeof ISSUES)[number], now: Date) {
  return {
    id: getSampleId("issue", issue.key),
    key: issue.key,
    projectId: getSampleId("project", issue.projectKey),
    boardId: getSampleId("board", issue.boardName),
    columnId: getSampleId("column", issue.boardName, issue.columnName),
    typeId: getSampleId("type", issue.projectKey, issue.typeName),
    title: issue.title,
    foldedTitle: foldText(issue.title),
    descriptionHtml: issue.descriptionHtml,
    priority: issue.priority,
    assigneeId: issue.assignee && getSampleId("user", issue.assignee),
    reporterId: getSampleId("user", issue.reporter),
    parentId: issue.parentKey && getSampleId("issue", issue.parentKey),
    dueDate: issue.dueInDays === undefined ? null : formatDateAfter(now, issue.dueInDays),
    createdAt: subMinutes(now, issue.createdMinutesAgo),
    updatedAt: subMinutes(now, issue.updatedMinutesAgo),
  };
}
