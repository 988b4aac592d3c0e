import { addSeconds, subMinutes } from "date-fns";

import * as schema from "../../../server/src/database/schema";
import { addWatchers } from "../../../server/src/modules/issues/watches.service";
import { COMMENTS, type SampleComment } from "../content/comments";
import { DEMO_LOGINS } from "../logins";
import { getSampleId } from "../sample-id";
import type { SeedContext } from "./types";

export async function insertComments(context: SeedContext): Promise<void> {
  for (const [issueKey, comments] of Object.entries(COMMENTS)) {
    for (const comment of comments) await insertComment(context, issueKey, comment, null);
  }
}

async function insertComment(
  context: SeedContext,
  issueKey: string,
  { author, minutesAgo, html, isEdited, reactions = {}, replies = [] }: SampleComment,
  parentCommentId: string | null,
): Promise<void> {
  const { transaction, now } = context;
  const commentId = getSampleId("comment", issueKey, minutesAgo);
  const issueId = getSampleId("issue", issueKey);
  const authorId = getSampleId("user", author);
  const createdAt = subMinutes(now, minutesAgo);
  await transaction.insert(schema.comments).values({
    id: commentId,
    issueId,
    parentCommentId,
    authorId,
    bodyHtml: html === null ? "" : `<p>${html}</p>`,
    deleted: html === null,
    editedAt: isEdited ? addSeconds(createdAt, 90) : null,
    createdAt,
  });
  await addWatchers(transaction, issueId, [authorId]);

  const userIds = Object.keys(DEMO_LOGINS).map((username) => getSampleId("user", username));
  for (const userId of userIds.filter((id) => html?.includes(id))) {
    await transaction.insert(schema.mentions).values({ commentId, userId });
  }
  for (const [index, [emoji, usernames]] of Object.entries(reactions).entries()) {
    await transaction.insert(schema.reactions).values(
      usernames.map((username) => ({
        commentId,
        userId: getSampleId("user", username),
        emoji,
        createdAt: addSeconds(createdAt, index + 1),
      })),
    );
  }
  for (const reply of replies) await insertComment(context, issueKey, reply, commentId);
}
