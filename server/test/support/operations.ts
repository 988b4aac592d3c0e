import { randomUUID } from "node:crypto";
import openApiDocument from "../../openapi.json" with { type: "json" };
import { createTestAttachment } from "./attachments.js";
import { createTestComment, listNotifications } from "./comments.js";
import { createTeamWithIssue, createTestIssue, buildNewIssue, type TestUser } from "./factories.js";
import { PDF_CONTENT } from "./media.js";
import type { TestServer } from "./test-server.js";
import { createTestTimeEntry, TUESDAY } from "./time-entries.js";

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method: method as "get" | "post" | "put" | "patch" | "delete",
    path,
    operationId: operation.operationId as string,
    isPublic: operation.security.length === 0,
    hasJsonBody: "application/json" in (operation.requestBody?.content ?? {}),
    bodyFields: listBodyFields(operation.requestBody?.content["application/json"]?.schema),
    queryParameters: ((operation.parameters ?? []) as { name: string; in: string }[])
      .filter((parameter) => parameter.in === "query")
      .map(({ name }) => name),
  })),
);

function listBodyFields({
  $ref,
  properties = {},
}: { $ref?: string; properties?: object } = {}): string[] {
  const schemas = openApiDocument.components.schemas as Record<string, object>;
  return $ref ? listBodyFields(schemas[$ref.split("/").at(-1)!]) : Object.keys(properties);
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  /** The text fields of a multipart body, to which a file is added. */
  uploadFields?: Record<string, string>;
}

export function sendRequest(
  { api }: TestUser,
  { method, path }: (typeof operations)[number],
  { params = {}, query = {}, body, uploadFields }: RequestParts = {},
) {
  const filledPath = path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(params[name]!),
  );
  const request = api[method](filledPath).query(query);
  return uploadFields
    ? request.field(uploadFields).attach("file", PDF_CONTENT, "report.pdf")
    : request.send(body);
}

/**
 * Creates one record of every kind for a new team. `requests` holds, by operationId, a request
 * that reads or changes those records and that succeeds for the team's `user`.
 */
export async function createTeamWithRequests(server: TestServer) {
  const team = await createTeamWithIssue(server);
  const { user, teammate, project, issue } = team;
  const linkedIssue = await createTestIssue(teammate, project, { assigneeId: user.id });
  const [notification] = await listNotifications(user);
  const comment = await createTestComment(user, issue);
  const attachment = await createTestAttachment(user, { issueId: issue.id });
  const timeEntry = await createTestTimeEntry(user, project);
  const link = { id: randomUUID(), toIssueId: linkedIssue.id, relation: "blocks" };
  await user.api.post(`/issues/${issue.id}/links`).send(link).expect(201);

  const ofIssue = { params: { id: issue.id } };
  const ofComment = { params: { id: comment.id } };
  const ofReaction = { params: { id: comment.id, emoji: "👍" } };
  const ofAttachment = { params: { id: attachment.id } };
  const ofTimeEntry = { params: { id: timeEntry.id } };
  const requests: Record<string, RequestParts> = {
    listProjects: {},
    listIssues: {},
    countIssues: {},
    createIssue: { body: buildNewIssue(project) },
    getIssue: ofIssue,
    updateIssue: { ...ofIssue, body: { title: "Renamed" } },
    createIssueLink: { ...ofIssue, body: { ...link, id: randomUUID(), relation: "relates_to" } },
    deleteIssueLink: { params: { id: issue.id, linkId: link.id } },
    watchIssue: ofIssue,
    unwatchIssue: ofIssue,
    listComments: ofIssue,
    createComment: { ...ofIssue, body: { id: randomUUID(), bodyHtml: "<p>Hello</p>" } },
    getComment: ofComment,
    updateComment: { ...ofComment, body: { bodyHtml: "<p>Edited</p>" } },
    deleteComment: ofComment,
    addReaction: ofReaction,
    removeReaction: ofReaction,
    uploadAttachment: { uploadFields: { id: randomUUID(), issueId: issue.id } },
    getAttachment: ofAttachment,
    deleteAttachment: ofAttachment,
    listTimeEntries: { query: { startDate: TUESDAY, endDate: TUESDAY } },
    createTimeEntry: {
      body: { id: randomUUID(), projectId: project.id, date: TUESDAY, minutes: 30 },
    },
    updateTimeEntry: { ...ofTimeEntry, body: { minutes: 30 } },
    deleteTimeEntry: ofTimeEntry,
    listNotifications: {},
    markNotificationRead: { params: { id: notification.id } },
    markAllNotificationsRead: { body: { newestNotificationId: notification.id } },
  };
  return { ...team, attachment, requests };
}
