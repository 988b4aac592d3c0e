import { and, eq, inArray } from "drizzle-orm";
import {
  formerProjectMembers,
  issues,
  projectMembers,
  users,
  watches,
} from "../../database/schema/index.js";
import { defineCommand, type CommandGroup } from "../command.js";
import { AdminError } from "../errors.js";
import { getProjectByKey, getUserByIdentifier } from "../lookups.js";
import { projectOption, userOption } from "../options.js";
import { toUserOutput } from "../user-records.js";

export const memberCommands: CommandGroup = {
  list: defineCommand({
    description: "List a project's members",
    options: { project: projectOption },
    async run(transaction, options) {
      const project = await getProjectByKey(transaction, options.project);
      const rows = await transaction
        .select({ user: users })
        .from(projectMembers)
        .innerJoin(users, eq(users.id, projectMembers.userId))
        .where(eq(projectMembers.projectId, project.id))
        .orderBy(users.username);
      return rows.map(({ user }) => toUserOutput(user));
    },
  }),

  add: defineCommand({
    description: "Add a user to a project",
    options: { project: projectOption, user: userOption },
    async run(transaction, options) {
      const project = await getProjectByKey(transaction, options.project);
      const user = await getUserByIdentifier(transaction, options.user);
      if (user.orgId !== project.orgId) {
        throw new AdminError(
          `user "${user.username}" and project "${project.key}" belong to different organisations`,
        );
      }
      if (user.deactivatedAt) {
        throw new AdminError(
          `user "${user.username}" is deactivated; run \`user reactivate\` first`,
        );
      }
      const membership = { projectId: project.id, userId: user.id };
      await transaction.insert(projectMembers).values(membership).onConflictDoNothing();
      await transaction
        .delete(formerProjectMembers)
        .where(isMembership(formerProjectMembers, membership));
      return { ...membership, projectKey: project.key, username: user.username };
    },
  }),

  remove: defineCommand({
    description: "Remove a user from a project; their name stays on its issues and comments",
    options: { project: projectOption, user: userOption },
    async run(transaction, options) {
      const project = await getProjectByKey(transaction, options.project);
      const user = await getUserByIdentifier(transaction, options.user);
      const membership = { projectId: project.id, userId: user.id };
      const deletedRows = await transaction
        .delete(projectMembers)
        .where(isMembership(projectMembers, membership))
        .returning();
      if (deletedRows.length === 0) {
        throw new AdminError(`user "${user.username}" is not a member of project "${project.key}"`);
      }
      await transaction.insert(formerProjectMembers).values(membership).onConflictDoNothing();
      const projectIssueIds = transaction
        .select({ id: issues.id })
        .from(issues)
        .where(eq(issues.projectId, project.id));
      await transaction
        .delete(watches)
        .where(and(eq(watches.userId, user.id), inArray(watches.issueId, projectIssueIds)));
      return { ...membership, projectKey: project.key, username: user.username };
    },
  }),
};

function isMembership(
  table: typeof projectMembers | typeof formerProjectMembers,
  { projectId, userId }: typeof projectMembers.$inferSelect,
) {
  return and(eq(table.projectId, projectId), eq(table.userId, userId));
}
