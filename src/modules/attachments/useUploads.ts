import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";

import type { PickedFile } from "@/adapters/types";
import { attachmentsApi } from "@/api/attachments.api";
import { describeError, toApiError, type ApiError } from "@/api/errors";
import type { Attachment } from "@/api/generated";
import { useAppDispatch } from "@/store/hooks";
import { showToast } from "@/utils/toast";

import { validateFile } from "./files";

/** `id` is also the id of the attachment, so a retry cannot store the file twice. */
export type Upload =
  | { id: string; status: "uploading"; file: PickedFile; progress: number }
  | { id: string; status: "failed"; file: PickedFile; error: ApiError }
  | { id: string; status: "uploaded"; attachment: Attachment };

type UploadOptions = {
  /** Attaches each file to this issue at once. Without it, a later save attaches the files. */
  issueId?: string;
  /** Only the uploads that were added under the current listKey are listed. The others go on. */
  listKey?: string;
  /** Each upload calls the function that was current at its start, also after an unmount. */
  onUploaded?: (attachment: Attachment) => void;
};

const { uploadFile, deleteAttachment } = attachmentsApi.endpoints;

/** Checks and uploads picked files, and lists them in the order in which they were added. */
export function useUploads({ issueId, listKey = "", onUploaded }: UploadOptions = {}) {
  const dispatch = useAppDispatch();
  const [uploadLists, setUploadLists] = useState<Record<string, Upload[]>>({});
  const uploads = uploadLists[listKey] ?? [];
  const requestsRef = useRef(new Map<string, { abort: () => void }>());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function setUploads(update: (current: Upload[]) => Upload[]) {
    setUploadLists((lists) => ({ ...lists, [listKey]: update(lists[listKey] ?? []) }));
  }

  function replaceUpload(upload: Upload) {
    setUploads((current) => current.map((other) => (other.id === upload.id ? upload : other)));
  }

  async function startUpload(id: string, file: PickedFile) {
    const validationError = validateFile(file);
    if (validationError) {
      return replaceUpload({ id, status: "failed", file, error: validationError });
    }

    const requests = requestsRef.current;
    const showProgress = (progress: number) => {
      // Axios throttles progress events, so the last one can follow the response.
      if (requests.has(id)) replaceUpload({ id, status: "uploading", file, progress });
    };
    const body = { id, issueId, formPart: file.formPart, onProgress: showProgress };
    const request = dispatch(uploadFile.initiate(body, { track: false }));
    requests.set(id, request);
    showProgress(0);

    const { data: attachment, error } = await request;
    const isCancelled = !requests.delete(id);
    if (isCancelled) return;
    if (attachment) {
      replaceUpload({ id, status: "uploaded", attachment });
      onUploaded?.(attachment);
    } else if (isMountedRef.current) {
      replaceUpload({ id, status: "failed", file, error: toApiError(error) });
    } else {
      showToast({
        message: `Couldn’t upload ${file.name}. ${describeError(error)}`,
        tone: "error",
      });
    }
  }

  function addFiles(files: PickedFile[]) {
    for (const file of files) {
      const id = randomUUID();
      setUploads((current) => [...current, { id, status: "uploading", file, progress: 0 }]);
      startUpload(id, file);
    }
  }

  function retryUpload(id: string) {
    const upload = uploads.find((other) => other.id === id);
    if (upload?.status === "failed") startUpload(id, upload.file);
  }

  /** Cancels the upload if it is running, and takes it off the list. */
  function removeUpload(id: string) {
    const upload = uploads.find((other) => other.id === id);
    const request = requestsRef.current.get(id);
    requestsRef.current.delete(id);
    request?.abort();
    // Once the last byte is sent, the server may store the file in spite of the abort.
    if (request && upload?.status === "uploading" && upload.progress === 1) {
      dispatch(deleteAttachment.initiate({ id }, { track: false }));
    }
    setUploads((current) => current.filter((other) => other.id !== id));
  }

  return {
    uploads,
    /** True while a file is uploading or has failed, so that saving now would leave it out. */
    hasUnfinishedUploads: uploads.some((upload) => upload.status !== "uploaded"),
    addFiles,
    retryUpload,
    removeUpload,
    resetUploads: () => uploads.forEach(({ id }) => removeUpload(id)),
  };
}
