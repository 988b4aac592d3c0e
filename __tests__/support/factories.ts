import type { Attachment, Issue, IssueSummary, Project, Session, User } from "@/api/generated";

export const maya: User = {
  id: "user-maya",
  orgId: "org",
  username: "maya",
  displayName: "Maya Okafor",
  email: "maya@example.com",
  avatarUrl: null,
  twoFactorEnabled: false,
};

export const dev: User = {
  ...maya,
  id: "user-dev",
  username: "dev",
  displayName: "Dev Kapoor",
  email: "dev@example.com",
};

export function createSession(user = maya, tokenSuffix = "1"): Session {
  return { accessToken: `access-${tokenSuffix}`, refreshToken: `refresh-${tokenSuffix}`, user };
}

export const operations: Project = {
  id: "project-ops",
  key: "OPS",
  name: "Operations",
  boards: [
    {
      id: "board-platform",
      projectId: "project-ops",
      name: "Platform",
      position: 0,
      columns: (
        [
          ["column-todo", "To do", "todo"],
          ["column-progress", "In progress", "in_progress"],
          ["column-review", "In review", "in_progress"],
          ["column-done", "Done", "done"],
        ] as const
      ).map(([id, name, statusCategory], position) => ({
        id,
        boardId: "board-platform",
        name,
        statusCategory,
        position,
      })),
    },
  ],
  issueTypes: [
    { id: "type-task", name: "Task", icon: "task", isSubtask: false },
    { id: "type-bug", name: "Bug", icon: "bug", isSubtask: false },
    { id: "type-subtask", name: "Sub-task", icon: "subtask", isSubtask: true },
  ],
  labels: [
    { id: "label-backend", name: "backend", color: "#7c5cfa" },
    { id: "label-billing", name: "billing", color: "#12a594" },
  ],
  members: [dev, maya],
  formerMembers: [],
};

/** Issue OPS-<number>, in To do and assigned to Maya. A higher number is newer. */
export function createIssueSummary(
  number: number,
  fields: Partial<IssueSummary> = {},
): IssueSummary {
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString();
  return {
    id: `issue-${number}`,
    key: `OPS-${number}`,
    title: `Issue ${number}`,
    projectId: "project-ops",
    boardId: "board-platform",
    columnId: "column-todo",
    typeId: "type-task",
    priority: "medium",
    assigneeId: maya.id,
    reporterId: dev.id,
    dueDate: null,
    parentId: null,
    labelIds: [],
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function createIssue(number: number, fields: Partial<Issue> = {}): Issue {
  return {
    ...createIssueSummary(number),
    descriptionHtml: "",
    isWatching: false,
    parent: null,
    subIssues: [],
    links: [],
    attachments: [],
    ...fields,
  };
}

/** An image that Maya uploaded, whose URLs are valid for an hour. */
export function createAttachment(id: string, fields: Partial<Attachment> = {}): Attachment {
  return {
    id,
    issueId: null,
    commentId: null,
    fileName: `${id}.png`,
    mimeType: "image/png",
    sizeBytes: 2048,
    uploadedBy: maya.id,
    createdAt: "2026-01-01T00:00:00.000Z",
    kind: "image",
    width: 800,
    height: 600,
    url: `/attachments/${id}/content?variant=original`,
    thumbnailUrl: `/attachments/${id}/content?variant=thumbnail`,
    urlExpiresAt: new Date(Date.now() + 3_600_000).toISOString(),
    ...fields,
  };
}
