import { defineRoute, respondToCreate } from "../../http/route.js";
import { idParamsSchema } from "../../http/validation.js";
import {
  dateRangeSchema,
  newTimeEntrySchema,
  timeEntryListSchema,
  timeEntryPatchSchema,
  timeEntrySchema,
} from "./time-entries.schemas.js";
import {
  createTimeEntry,
  deleteTimeEntry,
  listTimeEntries,
  updateTimeEntry,
} from "./time-entries.service.js";

export const timeEntryRoutes = [
  defineRoute(
    {
      operationId: "listTimeEntries",
      summary: "List the caller's time entries from startDate to endDate, both included",
      method: "get",
      path: "/time-entries",
      query: dateRangeSchema,
      response: timeEntryListSchema,
    },
    async ({ context, caller, query }) => ({
      items: await listTimeEntries(context, caller, query),
    }),
  ),
  defineRoute(
    {
      operationId: "createTimeEntry",
      summary: "Log time on a project",
      method: "post",
      path: "/time-entries",
      body: newTimeEntrySchema,
      response: timeEntrySchema,
      isCreate: true,
    },
    async ({ context, caller, body, response }) =>
      respondToCreate(response, await createTimeEntry(context, caller, body)),
  ),
  defineRoute(
    {
      operationId: "updateTimeEntry",
      summary: "Change the caller's time entry",
      method: "patch",
      path: "/time-entries/{id}",
      params: idParamsSchema,
      body: timeEntryPatchSchema,
      response: timeEntrySchema,
    },
    ({ context, caller, params, body }) => updateTimeEntry(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: "deleteTimeEntry",
      summary: "Delete the caller's time entry",
      method: "delete",
      path: "/time-entries/{id}",
      params: idParamsSchema,
    },
    ({ context, caller, params }) => deleteTimeEntry(context, caller, params.id),
  ),
];
