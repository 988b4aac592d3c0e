import { sql } from "drizzle-orm";
import { issueLabels, issues } from "../../database/schema/index.js";

/** Selects an `IssueSummary`. */
export const issueSummaryFields = {
  id: issues.id,
  key: issues.key,
  title: issues.title,
  projectId: issues.projectId,
  boardId: issues.boardId,
  columnId: issues.columnId,
  typeId: issues.typeId,
  priority: issues.priority,
  assigneeId: issues.assigneeId,
  reporterId: issues.reporterId,
  dueDate: issues.dueDate,
  parentId: issues.parentId,
  labelIds: sql<string[]>`to_json(array(
    select ${issueLabels.labelId} from ${issueLabels}
    where ${issueLabels.issueId} = ${issues.id} order by 1
  ))`,
  createdAt: issues.createdAt,
  updatedAt: issues.updatedAt,
};
