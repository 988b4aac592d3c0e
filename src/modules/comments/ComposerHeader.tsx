import { useState } from "react";
import { ScrollView } from "react-native";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { UploadRow } from "@/modules/attachments/UploadRow";

import { useStyles } from "./ComposerHeader.styles";
import { ComposerTargetBar } from "./ComposerTargetBar";
import type { Composer } from "./useComposer";

type ComposerHeaderProps = { composer: Composer };

/** What stands above the input: the comment that is edited or replied to, and the files. */
export function ComposerHeader({ composer }: ComposerHeaderProps) {
  const styles = useStyles();
  const runIfOnline = useOnlineGuard();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { editedComment, repliedComment, uploads } = composer;

  function cancelEdit() {
    if (composer.hasUnsavedEdit()) setIsConfirmingDiscard(true);
    else composer.closeDraft();
  }

  return (
    <>
      {editedComment && (
        <ComposerTargetBar mode="edit" comment={editedComment} onCancel={cancelEdit} />
      )}
      {repliedComment && (
        <ComposerTargetBar mode="reply" comment={repliedComment} onCancel={composer.cancelReply} />
      )}
      {uploads.rows.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          style={styles.uploads}
          contentContainerStyle={styles.uploadsContent}
        >
          {uploads.rows.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onRetry={(uploadId) => runIfOnline(() => uploads.retryUpload(uploadId))}
              onRemove={uploads.removeFile}
            />
          ))}
        </ScrollView>
      )}
      {isConfirmingDiscard && editedComment && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your comment will stay as it was."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={composer.closeDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
