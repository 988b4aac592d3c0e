import * as schema from "../../../server/src/database/schema";
import { BOARDS, getLastIssueNumber } from "../content/boards";
import { COLUMNS, ISSUE_TYPES, LABEL_COLORS, PROJECTS } from "../content/projects";
import { getSampleId } from "../sample-id";
import type { SeedContext } from "./types";

export async function insertProjects({ transaction }: SeedContext): Promise<void> {
  for (const { key, name, members, labels } of PROJECTS) {
    const projectId = getSampleId("project", key);
    await transaction.insert(schema.projects).values({
      id: projectId,
      orgId: getSampleId("organisation"),
      key,
      name,
      nextNumber: getLastIssueNumber(key) + 1,
    });
    await transaction
      .insert(schema.projectMembers)
      .values(members.map((username) => ({ projectId, userId: getSampleId("user", username) })));
    await transaction.insert(schema.issueTypes).values(
      ISSUE_TYPES.map((type, position) => ({
        ...type,
        id: getSampleId("type", key, type.name),
        projectId,
        position,
      })),
    );
    await transaction.insert(schema.labels).values(
      labels.map((name) => ({
        id: getSampleId("label", key, name),
        projectId,
        name,
        color: LABEL_COLORS[name],
      })),
    );
  }
}

export async function insertBoards({ transaction }: SeedContext): Promise<void> {
  for (const board of BOARDS) {
    const { projectKey, name } = board;
    const boardId = getSampleId("board", name);
    await transaction.insert(schema.boards).values({
      id: boardId,
      projectId: getSampleId("project", projectKey),
      name,
      position: BOARDS.filter((other) => other.projectKey === projectKey).indexOf(board),
    });
    await transaction.insert(schema.columns).values(
      COLUMNS.map((column, position) => ({
        ...column,
        id: getSampleId("column", name, column.name),
        boardId,
        position,
      })),
    );
  }
}
