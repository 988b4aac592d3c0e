import type { Route } from "./http/route.js";
import { authRoutes } from "./modules/auth/auth.routes.js";
import { securityRoutes } from "./modules/auth/security.routes.js";
import { issueRoutes } from "./modules/issues/issues.routes.js";
import { projectRoutes } from "./modules/projects/projects.routes.js";
import { systemRoutes } from "./modules/system/system.routes.js";
import { userRoutes } from "./modules/users/users.routes.js";

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...securityRoutes,
  ...userRoutes,
  ...projectRoutes,
  ...issueRoutes,
];
