import { z } from "zod";
import { uuidSchema } from "../../http/validation.js";

const summaryShape = {
  id: uuidSchema,
  username: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
};

export const userSummarySchema = z.object(summaryShape).meta({ id: "UserSummary" });

export const userSchema = z
  .object({ ...summaryShape, orgId: uuidSchema, email: z.string(), twoFactorEnabled: z.boolean() })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;
