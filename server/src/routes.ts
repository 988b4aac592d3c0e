import type { Route } from "./http/route.js";
import { projectRoutes } from "./modules/projects/projects.routes.js";
import { systemRoutes } from "./modules/system/system.routes.js";
import { userRoutes } from "./modules/users/users.routes.js";

export const routes: Route[] = [...systemRoutes, ...userRoutes, ...projectRoutes];
