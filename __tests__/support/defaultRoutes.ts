import { toIssueSummary } from "@/store/issues/issueCache";
import { createCatalog } from "@/utils/catalog";
import { createIssuePredicate } from "@/utils/issueFilter";
import { sortIssues } from "@/utils/issueSort";

import { httpError } from "./mockServer";
import { addNotificationRoutes } from "./notificationRoutes";
import { addTimeEntryRoutes } from "./timeEntryRoutes";

const DEFAULT_PAGE_SIZE = 50;

/** Registers the routes that any screen needs. They read and write `data`, which a test may change. */
export function addDefaultRoutes(server, data) {
  const findIssue = (id) => data.issues.find((issue) => issue.id === id);

  function filterIssues({ assigneeId = [], ...query }) {
    const catalog = createCatalog(data.projects);
    return data.issues.filter(
      createIssuePredicate({ ...query, assigneeId: [assigneeId].flat() }, catalog),
    );
  }

  server.on("GET /health", () => ({ status: "ok" }));
  server.on("GET /server-info", () => ({ adminContactEmail: "it@example.com" }));
  server.on("GET /me", () => data.user);
  server.on("POST /auth/logout", () => undefined);
  server.on("GET /projects", () => ({ items: data.projects }));
  addNotificationRoutes(server, data);
  addTimeEntryRoutes(server, data);

  server.on("GET /issues", ({ query }) => {
    const issues = sortIssues(filterIssues(query).map(toIssueSummary), query.sort ?? "created");
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? DEFAULT_PAGE_SIZE);
    return {
      items: issues.slice(startIndex, endIndex),
      nextCursor: endIndex < issues.length ? String(endIndex) : null,
    };
  });

  server.on("GET /issues/:id", ({ params }) => findIssue(params.id) ?? httpError(404, "not_found"));

  server.on("GET /issues/:id/comments", ({ params }) => ({
    items: (data.comments ?? []).filter((comment) => comment.issueId === params.id),
    nextCursor: null,
  }));

  server.on("GET /issues/counts", ({ query }) => {
    const columnIds = filterIssues(query).map((issue) => issue.columnId);
    const countIssues = (columnId) => columnIds.filter((other) => other === columnId).length;
    return {
      items: [...new Set(columnIds)].map((columnId) => ({
        columnId,
        count: countIssues(columnId),
      })),
    };
  });

  server.on("PATCH /issues/:id", ({ params, body }) =>
    Object.assign(findIssue(params.id), body, { updatedAt: new Date().toISOString() }),
  );
}
