import { defineRoute } from "../../http/route.js";
import { projectListSchema } from "./projects.schemas.js";
import { listProjects } from "./projects.service.js";

export const projectRoutes = [
  defineRoute(
    {
      operationId: "listProjects",
      summary: "List the caller's projects with their boards, issue types, labels and members",
      method: "get",
      path: "/projects",
      response: projectListSchema,
    },
    async ({ context, caller }) => ({ items: await listProjects(context, caller) }),
  ),
];
