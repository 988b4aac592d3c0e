import { useUploads, type Upload } from "@/modules/attachments/useUploads";
import {
  draftAttachmentAdded,
  draftAttachmentRemoved,
  getDraftKey,
  selectDraft,
  type DraftTarget,
} from "@/store/comments/commentDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** A draft's files. A finished upload moves into the draft, and so outlasts the screen. */
export function useDraftUploads(target: DraftTarget) {
  const dispatch = useAppDispatch();
  const attachments = useAppSelector((state) => selectDraft(state, target).attachments);
  const { uploads, removeUpload, ...controls } = useUploads({
    listKey: getDraftKey(target),
    onUploaded: (attachment) => dispatch(draftAttachmentAdded({ target, attachment })),
  });

  function removeFile(attachmentId: string) {
    removeUpload(attachmentId);
    dispatch(draftAttachmentRemoved({ target, attachmentId }));
  }

  const rows: Upload[] = [
    ...attachments.map((attachment): Upload => ({
      id: attachment.id,
      status: "uploaded",
      attachment,
    })),
    ...uploads.filter(({ status }) => status !== "uploaded"),
  ];
  return { ...controls, rows, removeFile };
}
