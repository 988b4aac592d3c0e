import type { Board, Project } from "@/api/generated";
import type { LocalSettings } from "@/store/settings.slice";

/** `board` is undefined for a project that has no boards. */
export type BoardSelection = { project: Project; board: Board | undefined };

/** Resolves the stored choice. A missing board or project falls back to the first one. */
export function resolveBoardSelection(
  projects: Project[],
  { lastProjectId, lastBoardId }: Pick<LocalSettings, "lastProjectId" | "lastBoardId">,
): BoardSelection | undefined {
  const project =
    projects.find(({ id }) => id === lastProjectId) ??
    projects.find(({ boards }) => boards.length > 0) ??
    projects[0];
  if (!project) return undefined;
  const board = project.boards.find(({ id }) => id === lastBoardId) ?? project.boards[0];
  return { project, board };
}
