import type {
  Board,
  Column,
  IssueSummary,
  IssueType,
  Label,
  Project,
  UserSummary,
} from "@/api/generated";

/** The user's projects, indexed to resolve the ids that issues and comments carry. */
export type Catalog = {
  projects: Project[];
  projectsById: Map<string, Project>;
  boardsById: Map<string, Board>;
  columnsById: Map<string, Column>;
  issueTypesById: Map<string, IssueType>;
  labelsById: Map<string, Label>;
  /** Includes former members, whose names still appear on their issues and comments. */
  usersById: Map<string, UserSummary>;
};

function indexById<Item extends { id: string }>(items: Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

export function createCatalog(projects: Project[]): Catalog {
  const boards = projects.flatMap((project) => project.boards);
  return {
    projects,
    projectsById: indexById(projects),
    boardsById: indexById(boards),
    columnsById: indexById(boards.flatMap((board) => board.columns)),
    issueTypesById: indexById(projects.flatMap((project) => project.issueTypes)),
    labelsById: indexById(projects.flatMap((project) => project.labels)),
    usersById: indexById(
      projects.flatMap((project) => [...project.members, ...project.formerMembers]),
    ),
  };
}

/** False if the issue refers to something that an administrator added after catalog was loaded. */
export function canResolveIssue(catalog: Catalog, issue: IssueSummary): boolean {
  return (
    catalog.columnsById.has(issue.columnId) &&
    catalog.issueTypesById.has(issue.typeId) &&
    catalog.usersById.has(issue.reporterId) &&
    (issue.assigneeId === null || catalog.usersById.has(issue.assigneeId)) &&
    issue.labelIds.every((labelId) => catalog.labelsById.has(labelId))
  );
}

/** Returns the issue's labels in name order. */
export function getIssueLabels(catalog: Catalog, issue: IssueSummary): Label[] {
  const projectLabels = catalog.projectsById.get(issue.projectId)?.labels ?? [];
  return projectLabels.filter((label) => issue.labelIds.includes(label.id));
}

export function getIssueAssignee(catalog: Catalog, issue: IssueSummary): UserSummary | null {
  return catalog.usersById.get(issue.assigneeId ?? "") ?? null;
}
