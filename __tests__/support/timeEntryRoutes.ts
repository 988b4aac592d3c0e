import type { TimeEntry } from "@/api/generated";

import { httpError } from "./mockServer";

/** An hour on Operations on Monday, 11 January 2027. A higher number is newer. */
export function createTimeEntry(number: number, fields: Partial<TimeEntry> = {}): TimeEntry {
  return {
    id: `entry-${number}`,
    projectId: "project-ops",
    projectKey: "OPS",
    projectName: "Operations",
    date: "2027-01-11",
    minutes: 60,
    note: null,
    createdAt: new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString(),
    ...fields,
  };
}

/** Stores fields as the server does: a repeated id returns the stored entry unchanged. */
export function storeTimeEntry(data, fields) {
  const storedEntry = data.timeEntries.find(({ id }) => id === fields.id);
  if (storedEntry) return storedEntry;
  const { key: projectKey, name: projectName } = data.projects.find(
    ({ id }) => id === fields.projectId,
  );
  const entry = { ...fields, projectKey, projectName, createdAt: new Date().toISOString() };
  data.timeEntries.push(entry);
  return entry;
}

/** These routes read and write data.timeEntries. They do not enforce the daily limit. */
export function addTimeEntryRoutes(server, data) {
  data.timeEntries = [];
  const findIndex = (id) => data.timeEntries.findIndex((entry) => entry.id === id);

  server.on("GET /time-entries", ({ query }) => ({
    items: data.timeEntries.filter(({ date }) => date >= query.startDate && date <= query.endDate),
  }));
  server.on("POST /time-entries", ({ body }) => storeTimeEntry(data, body));
  server.on("PATCH /time-entries/:id", ({ params, body }) =>
    Object.assign(data.timeEntries[findIndex(params.id)], body),
  );
  server.on("DELETE /time-entries/:id", ({ params }) => {
    if (findIndex(params.id) === -1) return httpError(404, "not_found");
    data.timeEntries.splice(findIndex(params.id), 1);
    return "";
  });
}
