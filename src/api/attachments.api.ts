import { generatedApi, type Attachment } from "./generated";

/** Android applies a timeout to the whole call. This admits 25 MB at about 40 kB/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

type UploadRequest = {
  id: string;
  /** Attaches the file to this issue at once. */
  issueId?: string;
  formPart: Blob;
  /** Receives the fraction that has been sent, from 0 to 1. */
  onProgress: (progress: number) => void;
};

export const attachmentsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    uploadFile: build.mutation<Attachment, UploadRequest>({
      query: ({ id, issueId, formPart, onProgress }) => {
        const body = new FormData();
        body.append("id", id);
        if (issueId) body.append("issueId", issueId);
        body.append("file", formPart);
        return {
          url: "/attachments",
          method: "POST",
          body,
          // Axios would otherwise label the body as URL-encoded, which Android refuses to send.
          headers: { "Content-Type": "multipart/form-data" },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
        };
      },
    }),
  }),
});

export const { useDeleteAttachmentMutation, useGetAttachmentQuery } = attachmentsApi;
