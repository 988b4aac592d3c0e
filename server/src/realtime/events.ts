import { z } from "zod";
import { uuidSchema } from "../http/validation.js";

const issueEventSchema = z
  .object({ issueId: uuidSchema, projectId: uuidSchema })
  .meta({ id: "IssueEvent" });
const commentEventSchema = z
  .object({ issueId: uuidSchema, commentId: uuidSchema })
  .meta({ id: "CommentEvent" });

/** Events carry ids only. Clients fetch the record, which applies the usual authorisation. */
export const eventPayloadSchemas = {
  "issue:updated": issueEventSchema,
  "board:moved": issueEventSchema,
  "comment:created": commentEventSchema,
  "comment:updated": commentEventSchema,
  "notification:new": z
    .object({ notificationId: uuidSchema, issueId: uuidSchema })
    .meta({ id: "NotificationNewEvent" }),
  "notification:read": z.object({}).meta({ id: "NotificationReadEvent" }),
};

export type EventName = keyof typeof eventPayloadSchemas;
export type EventPayload<Name extends EventName> = z.infer<(typeof eventPayloadSchemas)[Name]>;
