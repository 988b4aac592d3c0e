import type { Project, TimeEntry } from "@/api/generated";

type ProjectOption = Pick<Project, "id" | "key" | "name">;

/** The user's projects, and storedEntry's own if the user has left it since. */
export function getProjectOptions(
  projects: Project[],
  storedEntry: TimeEntry | undefined,
): ProjectOption[] {
  if (!storedEntry || projects.some(({ id }) => id === storedEntry.projectId)) return projects;
  const { projectId: id, projectKey: key, projectName: name } = storedEntry;
  return [{ id, key, name }, ...projects];
}

/** The project of the newest entry, else that of the board, else the first of the user's. */
export function getDefaultProjectId(
  projects: Project[],
  entries: TimeEntry[],
  boardProjectId: string | null,
): string | undefined {
  const recentProjectIds = [...entries]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map(({ projectId }) => projectId);
  const projectIds = projects.map(({ id }) => id);
  const candidateIds = [...recentProjectIds, boardProjectId ?? "", ...projectIds];
  return candidateIds.find((id) => projectIds.includes(id));
}
