import { sql } from "drizzle-orm";
import { z } from "zod";
import { definePublicRoute } from "../../http/route.js";

export const systemRoutes = [
  definePublicRoute(
    {
      operationId: "getServerInfo",
      summary: "Get the administrator's contact",
      method: "get",
      path: "/server-info",
      response: z.object({ adminContactEmail: z.string().nullable() }).meta({ id: "ServerInfo" }),
    },
    ({ context }) => ({ adminContactEmail: context.config.adminContactEmail }),
  ),
  definePublicRoute(
    {
      operationId: "getHealth",
      summary: "Check that the server can reach its database",
      method: "get",
      path: "/health",
      response: z.object({ status: z.literal("ok") }),
    },
    async ({ context }) => {
      await context.database.execute(sql`select 1`);
      return { status: "ok" as const };
    },
  ),
];
