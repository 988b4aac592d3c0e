import { defineRoute } from "../../http/route.js";
import { userSchema } from "./users.schemas.js";
import { getUser } from "./users.service.js";

export const userRoutes = [
  defineRoute(
    {
      operationId: "getCurrentUser",
      summary: "Get the signed-in user",
      method: "get",
      path: "/me",
      response: userSchema,
    },
    ({ context, caller }) => getUser(context.database, caller.userId),
  ),
];
