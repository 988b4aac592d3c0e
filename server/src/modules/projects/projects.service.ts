import { eq, getTableColumns } from "drizzle-orm";
import type { Context } from "../../context.js";
import type { Executor } from "../../database/client.js";
import { equalsAny } from "../../database/queries.js";
import {
  boards,
  columns,
  formerProjectMembers,
  issueTypes,
  labels,
  projectMembers,
  projects,
  users,
} from "../../database/schema/index.js";
import type { Caller } from "../auth/authentication.js";
import { userSummaryFields } from "../users/users.service.js";
import type { Project } from "./projects.schemas.js";

// Names are sorted here, because the database's collation may be plain byte order.
const nameCollator = new Intl.Collator("en", { numeric: true });

export async function listProjects(
  { database }: Context,
  { projectIds }: Caller,
): Promise<Project[]> {
  const [projectRows, boardRows, typeRows, labelRows, memberRows, removedMemberRows] =
    await Promise.all([
      database.select().from(projects).where(equalsAny(projects.id, projectIds)),
      listBoards(database, projectIds),
      database
        .select()
        .from(issueTypes)
        .where(equalsAny(issueTypes.projectId, projectIds))
        .orderBy(issueTypes.position, issueTypes.name),
      database.select().from(labels).where(equalsAny(labels.projectId, projectIds)),
      listMembers(database, projectMembers, projectIds),
      listMembers(database, formerProjectMembers, projectIds),
    ]);

  return sortByName(projectRows).map(({ id, key, name }) => {
    const isInProject = (row: { projectId: string }) => row.projectId === id;
    return {
      id,
      key,
      name,
      boards: boardRows.filter(isInProject),
      issueTypes: typeRows
        .filter(isInProject)
        .map(({ id, name, icon, isSubtask }) => ({ id, name, icon, isSubtask })),
      labels: sortByName(labelRows.filter(isInProject)).map(({ id, name, color }) => ({
        id,
        name,
        color,
      })),
      ...partitionMembers(memberRows.filter(isInProject), removedMemberRows.filter(isInProject)),
    };
  });
}

async function listBoards(executor: Executor, projectIds: string[]) {
  const isInProjects = equalsAny(boards.projectId, projectIds);
  const [boardRows, columnRows] = await Promise.all([
    executor.select().from(boards).where(isInProjects).orderBy(boards.position, boards.name),
    executor
      .select(getTableColumns(columns))
      .from(columns)
      .innerJoin(boards, eq(boards.id, columns.boardId))
      .where(isInProjects)
      .orderBy(columns.position, columns.name),
  ]);
  return boardRows.map((board) => ({
    ...board,
    columns: columnRows.filter((column) => column.boardId === board.id),
  }));
}

function listMembers(
  executor: Executor,
  table: typeof projectMembers | typeof formerProjectMembers,
  projectIds: string[],
) {
  return executor
    .select({
      projectId: table.projectId,
      deactivatedAt: users.deactivatedAt,
      user: userSummaryFields,
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.userId))
    .where(equalsAny(table.projectId, projectIds));
}

type MemberRow = Awaited<ReturnType<typeof listMembers>>[number];

function partitionMembers(memberRows: MemberRow[], removedMemberRows: MemberRow[]) {
  const activeIds = new Set(
    memberRows.filter((row) => !row.deactivatedAt).map((row) => row.user.id),
  );
  // A member who was removed and added again can be in both lists.
  const usersById = new Map(
    [...memberRows, ...removedMemberRows].map(({ user }) => [user.id, user]),
  );
  const sortedUsers = [...usersById.values()].sort((a, b) =>
    nameCollator.compare(a.displayName, b.displayName),
  );
  return {
    members: sortedUsers.filter((user) => activeIds.has(user.id)),
    formerMembers: sortedUsers.filter((user) => !activeIds.has(user.id)),
  };
}

function sortByName<Row extends { name: string }>(rows: Row[]): Row[] {
  return rows.toSorted((a, b) => nameCollator.compare(a.name, b.name));
}
