import { useState } from "react";
import { ScrollView } from "react-native";

import { DiscardSheet } from "@/components/DiscardSheet";
import { UploadList } from "@/modules/attachments/UploadList";

import { useStyles } from "./ComposerHeader.styles";
import { ComposerTargetBar } from "./ComposerTargetBar";
import type { Composer } from "./useComposer";

type ComposerHeaderProps = { composer: Composer };

/** What stands above the input: the comment that is edited or replied to, and the files. */
export function ComposerHeader({ composer }: ComposerHeaderProps) {
  const styles = useStyles();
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
          <UploadList
            uploads={uploads.rows}
            onRetry={uploads.retryUpload}
            onRemove={uploads.removeFile}
          />
        </ScrollView>
      )}
      {isConfirmingDiscard && editedComment && (
        <DiscardSheet
          message="Your comment will stay as it was."
          onDiscard={composer.closeDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
