import { useCallback, useState } from "react";

import type { Attachment } from "@/api/generated";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppDispatch } from "@/store/hooks";

import { AttachmentImageViewer } from "./AttachmentImageViewer";
import { openFile } from "./attachments.thunks";
import { VideoPlayer } from "./VideoPlayer";

/**
 * Opens one of `attachments` in the image viewer, the video player or the system. The caller
 * renders `viewer`. onRemove is offered for the attachments that the user uploaded.
 */
export function useAttachmentViewer(
  attachments: Attachment[],
  onRemove?: (attachment: Attachment) => void,
) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  // The images are a snapshot, so that a teammate's upload does not shift the open viewer's pages.
  const [selection, setSelection] = useState<{ attachment: Attachment; images: Attachment[] }>();
  const closeViewer = useCallback(() => setSelection(undefined), []);

  function openAttachment(attachment: Attachment) {
    if (attachment.kind === "file") dispatch(openFile(attachment));
    else setSelection({ attachment, images: attachments.filter(({ kind }) => kind === "image") });
  }

  function getRemoveHandler(attachment: Attachment) {
    if (!onRemove || attachment.uploadedBy !== user.id) return undefined;
    return () => {
      closeViewer();
      onRemove(attachment);
    };
  }

  const viewer =
    selection &&
    (selection.attachment.kind === "video" ? (
      <VideoPlayer
        video={selection.attachment}
        onClose={closeViewer}
        onRemove={getRemoveHandler(selection.attachment)}
      />
    ) : (
      <AttachmentImageViewer
        images={selection.images}
        initialImage={selection.attachment}
        getRemoveHandler={getRemoveHandler}
        onClose={closeViewer}
      />
    ));

  return { openAttachment, getRemoveHandler, viewer };
}
