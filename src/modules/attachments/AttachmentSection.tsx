import { useState } from "react";
import { View } from "react-native";

import type { Attachment, Issue } from "@/api/generated";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { SectionHeader } from "@/components/SectionHeader";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import { AttachmentGallery } from "./AttachmentGallery";
import { useStyles } from "./AttachmentSection.styles";
import { AttachmentSourceSheet } from "./AttachmentSourceSheet";
import { getAttachmentPath } from "./attachmentUrls";
import { UploadList } from "./UploadList";
import { useIssueAttachments } from "./useIssueAttachments";

type AttachmentSectionProps = { issue: Issue };

export function AttachmentSection({ issue }: AttachmentSectionProps) {
  const styles = useStyles();
  const runIfOnline = useOnlineGuard();
  const isOffline = useAppSelector(selectIsOffline);
  const { attachments, uploads, addFiles, retryUpload, removeUpload, removeAttachment } =
    useIssueAttachments(issue);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [attachmentToRemove, setAttachmentToRemove] = useState<Attachment>();

  function describeRemoval({ id, fileName }: Attachment) {
    const isInDescription = issue.descriptionHtml.includes(getAttachmentPath(id));
    return `${fileName} will be deleted for everyone${isInDescription ? ", and will no longer show in the description" : ""}.`;
  }

  return (
    <View>
      <SectionHeader
        title="Attachments"
        count={attachments.length || undefined}
        action={{
          label: "Add",
          accessibilityLabel: "Add attachment",
          isDisabled: isOffline,
          onPress: () => setIsSourceSheetOpen(true),
        }}
        style={styles.header}
      />
      <View style={styles.content}>
        <AttachmentGallery
          attachments={attachments}
          size="compact"
          onRemove={(attachment) => runIfOnline(() => setAttachmentToRemove(attachment))}
        />
        <UploadList uploads={uploads} onRetry={retryUpload} onRemove={removeUpload} />
      </View>
      {isSourceSheetOpen && (
        <AttachmentSourceSheet onPick={addFiles} onClose={() => setIsSourceSheetOpen(false)} />
      )}
      {attachmentToRemove && (
        <ConfirmSheet
          title="Remove this attachment?"
          message={describeRemoval(attachmentToRemove)}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => removeAttachment(attachmentToRemove)}
          onClose={() => setAttachmentToRemove(undefined)}
        />
      )}
    </View>
  );
}
