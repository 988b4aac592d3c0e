import { useState } from "react";

import { useDeleteAttachmentMutation } from "@/api/attachments.api";
import { describeError, toApiError } from "@/api/errors";
import type { Attachment, Issue } from "@/api/generated";
import { issuesApi } from "@/api/issues.api";
import { useHaptics } from "@/hooks/useHaptics";
import { useAppDispatch } from "@/store/hooks";
import { showToast } from "@/utils/toast";

import { useUploads } from "./useUploads";

/** The issue's attachments and running uploads. A removal shows at once and is undone if it fails. */
export function useIssueAttachments(issue: Issue) {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const [deleteAttachment] = useDeleteAttachmentMutation();
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  /** Replaces attachmentId in the cached issue with `replacements`. */
  function writeToCache(attachmentId: string, replacements: Attachment[]) {
    dispatch(
      issuesApi.util.updateQueryData("getIssue", { id: issue.id }, (cached) => {
        const others = cached.attachments.filter(({ id }) => id !== attachmentId);
        cached.attachments = [...others, ...replacements];
      }),
    );
  }

  const { uploads, addFiles, retryUpload, removeUpload } = useUploads({
    issueId: issue.id,
    onUploaded: (attachment) => {
      writeToCache(attachment.id, [attachment]);
      playHaptic("success");
    },
  });

  async function removeAttachment({ id, fileName }: Attachment) {
    setRemovedIds((ids) => [...ids, id]);
    removeUpload(id);
    const { error } = await deleteAttachment({ id });
    if (!error || toApiError(error).code === "not_found") return writeToCache(id, []);

    setRemovedIds((ids) => ids.filter((removedId) => removedId !== id));
    showToast({ message: `Couldn’t remove ${fileName}. ${describeError(error)}`, tone: "error" });
  }

  return {
    attachments: issue.attachments.filter(({ id }) => !removedIds.includes(id)),
    // A realtime event can deliver the attachment before, or in place of, the upload's response.
    uploads: uploads.filter(
      ({ id, status }) =>
        status !== "uploaded" && !issue.attachments.some((other) => other.id === id),
    ),
    addFiles,
    retryUpload,
    removeUpload,
    removeAttachment,
  };
}
