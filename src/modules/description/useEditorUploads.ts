import type { EditorBridge } from "@10play/tentap-editor";
import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/adapters/context";
import type { Attachment } from "@/api/generated";
import { getAttachmentPath, getImageSource } from "@/modules/attachments/attachmentUrls";
import { useUploads } from "@/modules/attachments/useUploads";

import { createInsertImageScript, createInsertLinkScript } from "./editorScripts";

/** Uploads files, and moves each into the text: an image as itself, any other file as a link. */
export function useEditorUploads(editor: EditorBridge, isReady: boolean) {
  const { apiUrl } = useAdapters();
  const { uploads, addFiles, retryUpload, removeUpload } = useUploads();
  const nextAttachment = uploads.find((upload) => upload.status === "uploaded")?.attachment;

  const insertAttachment = useEffectEvent((attachment: Attachment) => {
    const { id, kind, fileName } = attachment;
    editor.injectJS(
      kind === "image"
        ? createInsertImageScript(getImageSource(apiUrl, attachment, "thumbnail").uri, fileName)
        : createInsertLinkScript(getAttachmentPath(id), fileName),
    );
    removeUpload(id);
  });

  // The page may be reloading when an upload ends: the system often ends it to run the camera.
  useEffect(() => {
    if (isReady && nextAttachment) insertAttachment(nextAttachment);
  }, [isReady, nextAttachment]);

  return { uploads, addFiles, retryUpload, removeUpload };
}
