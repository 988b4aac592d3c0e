import { defineRoute, respondToCreate } from "../../http/route.js";
import { idParamsSchema } from "../../http/validation.js";
import { getIssue } from "./issue-detail.service.js";
import { createIssueLink, deleteIssueLink } from "./issue-links.service.js";
import {
  issueCountsSchema,
  issueFilterSchema,
  issueListQuerySchema,
  issuePageSchema,
} from "./issue-list.schemas.js";
import { countIssues, listIssues } from "./issue-list.service.js";
import {
  issueLinkParamsSchema,
  issueLinkSchema,
  issuePatchSchema,
  issueSchema,
  newIssueLinkSchema,
  newIssueSchema,
} from "./issues.schemas.js";
import { createIssue, updateIssue } from "./issues.service.js";
import { unwatchIssue, watchIssue } from "./watches.service.js";

export const issueRoutes = [
  defineRoute(
    {
      operationId: "listIssues",
      summary: "List issues that match a search and filters",
      method: "get",
      path: "/issues",
      query: issueListQuerySchema,
      response: issuePageSchema,
    },
    ({ context, caller, query }) => listIssues(context, caller, query),
  ),
  // Precedes /issues/{id}, which would match it.
  defineRoute(
    {
      operationId: "countIssues",
      summary: "Count the matching issues of each column",
      method: "get",
      path: "/issues/counts",
      query: issueFilterSchema,
      response: issueCountsSchema,
    },
    ({ context, caller, query }) => countIssues(context, caller, query),
  ),
  defineRoute(
    {
      operationId: "createIssue",
      summary: "Create an issue",
      method: "post",
      path: "/issues",
      body: newIssueSchema,
      response: issueSchema,
      isCreate: true,
    },
    async ({ context, caller, body, response }) =>
      respondToCreate(response, await createIssue(context, caller, body)),
  ),
  defineRoute(
    {
      operationId: "getIssue",
      summary: "Get an issue with its parent, sub-issues, links and attachments",
      method: "get",
      path: "/issues/{id}",
      params: idParamsSchema,
      response: issueSchema,
    },
    ({ context, caller, params }) => getIssue(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "updateIssue",
      summary: "Change fields of an issue; null clears a field",
      method: "patch",
      path: "/issues/{id}",
      params: idParamsSchema,
      body: issuePatchSchema,
      response: issueSchema,
    },
    ({ context, caller, params, body }) => updateIssue(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: "createIssueLink",
      summary: "Link two issues",
      method: "post",
      path: "/issues/{id}/links",
      params: idParamsSchema,
      body: newIssueLinkSchema,
      response: issueLinkSchema,
      isCreate: true,
    },
    async ({ context, caller, params, body, response }) =>
      respondToCreate(response, await createIssueLink(context, caller, params.id, body)),
  ),
  defineRoute(
    {
      operationId: "deleteIssueLink",
      summary: "Remove a link from both of its issues",
      method: "delete",
      path: "/issues/{id}/links/{linkId}",
      params: issueLinkParamsSchema,
    },
    ({ context, caller, params }) => deleteIssueLink(context, caller, params.id, params.linkId),
  ),
  defineRoute(
    {
      operationId: "watchIssue",
      summary: "Follow an issue",
      method: "put",
      path: "/issues/{id}/watch",
      params: idParamsSchema,
    },
    ({ context, caller, params }) => watchIssue(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "unwatchIssue",
      summary: "Stop following an issue",
      method: "delete",
      path: "/issues/{id}/watch",
      params: idParamsSchema,
    },
    ({ context, caller, params }) => unwatchIssue(context, caller, params.id),
  ),
];
