import { maya, operations } from "./factories";

function createBoard(projectId, name, columns) {
  const id = `board-${name.toLowerCase()}`;
  return {
    id,
    projectId,
    name,
    position: 0,
    columns: Object.entries(columns).map(([columnName, statusCategory], position) => ({
      id: `${id}-${statusCategory}`,
      boardId: id,
      name: columnName,
      statusCategory,
      position,
    })),
  };
}

export const operationsWithTwoBoards = {
  ...operations,
  boards: [
    ...operations.boards,
    createBoard(operations.id, "Incidents", { Open: "todo", Mitigating: "in_progress" }),
  ],
};

/** Only Maya is a member. */
export const website = {
  ...operations,
  id: "project-web",
  key: "WEB",
  name: "Website",
  boards: [createBoard("project-web", "Storefront", { Backlog: "todo", Building: "in_progress" })],
  issueTypes: [{ id: "type-story", name: "Story", icon: "story", isSubtask: false }],
  labels: [],
  members: [maya],
};

export const projectWithoutBoards = {
  ...website,
  id: "project-res",
  key: "RES",
  name: "Research",
  boards: [],
};
