import { z } from "zod";
import { definePublicRoute, defineRoute, respondToCreate } from "../../http/route.js";
import { idParamsSchema } from "../../http/validation.js";
import { attachmentSchema, contentQuerySchema, uploadFieldsSchema } from "./attachments.schemas.js";
import { deleteAttachment, getAttachment } from "./attachments.service.js";
import { sendAttachmentContent } from "./content.js";
import { receiveUpload } from "./multipart.js";
import { withStagedObject } from "./storage.js";
import { createAttachment } from "./uploads.service.js";

const binarySchema = z.string().meta({ format: "binary" });
const binaryContent = { "*/*": { schema: binarySchema } };
const uploadContent = {
  "multipart/form-data": { schema: uploadFieldsSchema.extend({ file: binarySchema }) },
};

export const attachmentRoutes = [
  defineRoute(
    {
      operationId: "uploadAttachment",
      summary: "Upload a file, and attach it to an issue if issueId is given",
      method: "post",
      path: "/attachments",
      response: attachmentSchema,
      isCreate: true,
      openApi: { request: { body: { required: true, content: uploadContent } } },
    },
    ({ context, caller, request, response }) =>
      withStagedObject(context, async (stagedObject) => {
        const upload = await receiveUpload(context, request, response, stagedObject);
        return respondToCreate(response, await createAttachment(context, caller, upload));
      }),
  ),
  defineRoute(
    {
      operationId: "getAttachment",
      summary: "Get an attachment with fresh URLs",
      method: "get",
      path: "/attachments/{id}",
      params: idParamsSchema,
      response: attachmentSchema,
    },
    ({ context, caller, params }) => getAttachment(context, caller, params.id),
  ),
  defineRoute(
    {
      operationId: "deleteAttachment",
      summary: "Delete an attachment that the caller uploaded",
      method: "delete",
      path: "/attachments/{id}",
      params: idParamsSchema,
    },
    ({ context, caller, params }) => deleteAttachment(context, caller, params.id),
  ),
  definePublicRoute(
    {
      operationId: "getAttachmentContent",
      summary: "Download an attachment through its signed url or thumbnailUrl",
      method: "get",
      path: "/attachments/{id}/content",
      params: idParamsSchema,
      query: contentQuerySchema,
      openApi: {
        responses: {
          200: { description: "The file", content: binaryContent },
          206: { description: "The bytes that the Range header selects", content: binaryContent },
        },
      },
    },
    ({ context, params, query, response }) =>
      sendAttachmentContent(context, response, params.id, query),
  ),
];
