import type { Route } from "./http/route.js";
import { attachmentRoutes } from "./modules/attachments/attachments.routes.js";
import { authRoutes } from "./modules/auth/auth.routes.js";
import { securityRoutes } from "./modules/auth/security.routes.js";
import { commentRoutes } from "./modules/comments/comments.routes.js";
import { issueRoutes } from "./modules/issues/issues.routes.js";
import { notificationRoutes } from "./modules/notifications/notifications.routes.js";
import { projectRoutes } from "./modules/projects/projects.routes.js";
import { systemRoutes } from "./modules/system/system.routes.js";
import { timeEntryRoutes } from "./modules/time-entries/time-entries.routes.js";
import { userRoutes } from "./modules/users/users.routes.js";

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...securityRoutes,
  ...userRoutes,
  ...projectRoutes,
  ...issueRoutes,
  ...commentRoutes,
  ...attachmentRoutes,
  ...timeEntryRoutes,
  ...notificationRoutes,
];
