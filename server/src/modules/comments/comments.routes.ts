import { pageQuerySchema } from "../../http/pagination.js";
import { defineRoute, respondToCreate } from "../../http/route.js";
import { idParamsSchema } from "../../http/validation.js";
import { getComment, listComments } from "./comment-reads.service.js";
import {
  commentPageSchema,
  commentPatchSchema,
  commentSchema,
  newCommentSchema,
  reactionParamsSchema,
} from "./comments.schemas.js";
import { createComment, deleteComment, updateComment } from "./comments.service.js";
import { addReaction, removeReaction } from "./reactions.service.js";

export const commentRoutes = [
  defineRoute(
    {
      operationId: "listComments",
      summary: "List an issue's comments and replies, oldest first",
      method: "get",
      path: "/issues/{id}/comments",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: commentPageSchema,
    },
    ({ context, caller, params, query }) => listComments(context, caller, params.id, query),
  ),
  defineRoute(
    {
      operationId: "createComment",
      summary: "Comment on an issue or reply to a comment",
      method: "post",
      path: "/issues/{id}/comments",
      params: idParamsSchema,
      body: newCommentSchema,
      response: commentSchema,
      isCreate: true,
    },
    async ({ context, caller, params, body, response }) =>
      respondToCreate(response, await createComment(context, caller, params.id, body)),
  ),
  defineRoute(
    {
      operationId: "getComment",
      summary: "Get a comment, or the placeholder of a deleted comment that has replies",
      method: "get",
      path: "/comments/{id}",
      params: idParamsSchema,
      response: commentSchema,
    },
    ({ context, caller, params }) => getComment(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "updateComment",
      summary: "Edit the caller's comment. attachmentIds, if given, replaces its attachments",
      method: "patch",
      path: "/comments/{id}",
      params: idParamsSchema,
      body: commentPatchSchema,
      response: commentSchema,
    },
    ({ context, caller, params, body }) => updateComment(context, caller, params.id, body),
  ),
  defineRoute(
    {
      operationId: "deleteComment",
      summary: "Delete the caller's comment with its attachments",
      method: "delete",
      path: "/comments/{id}",
      params: idParamsSchema,
    },
    ({ context, caller, params }) => deleteComment(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "addReaction",
      summary: "Add the caller's reaction to a comment",
      method: "put",
      path: "/comments/{id}/reactions/{emoji}",
      params: reactionParamsSchema,
      response: commentSchema,
    },
    ({ context, caller, params }) => addReaction(context, caller, params.id, params.emoji),
  ),
  defineRoute(
    {
      operationId: "removeReaction",
      summary: "Remove the caller's reaction from a comment",
      method: "delete",
      path: "/comments/{id}/reactions/{emoji}",
      params: reactionParamsSchema,
      response: commentSchema,
    },
    ({ context, caller, params }) => removeReaction(context, caller, params.id, params.emoji),
  ),
];
