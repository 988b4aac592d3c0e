import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/context";
import type { Issue } from "@/api/generated";
import { Button } from "@/components/Button";
import { StackHeader } from "@/components/StackHeader";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { UploadList } from "@/modules/attachments/UploadList";
import { selectIsOffline } from "@/store/connection.slice";
import { descriptionDraftChanged, descriptionDraftCleared } from "@/store/descriptionDrafts.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { useStyles } from "./DescriptionForm.styles";
import { toStoredHtml } from "./descriptionHtml";
import { EditorBanners } from "./EditorBanners";
import { EditorToolbar } from "./EditorToolbar";
import { TheirVersionSheet } from "./TheirVersionSheet";
import { useEditorUploads } from "./useEditorUploads";
import type { EditSession } from "./useEditSession";
import { useRichTextEditor } from "./useRichTextEditor";
import { useSaveDescription } from "./useSaveDescription";

const DRAFT_MESSAGE = "A draft stays on this phone until you save or discard it.";
const UPLOAD_WARNING = "Files that haven’t finished uploading won’t be kept.";

type DescriptionFormProps = {
  issue: Issue;
  session: EditSession;
  hasDraft: boolean;
  onRestart: () => void;
};

export function DescriptionForm({ issue, session, hasDraft, onRestart }: DescriptionFormProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { RichTextEditor } = useAdapters();
  const isOffline = useAppSelector(selectIsOffline);
  const { isSaving, saveError, saveDescription } = useSaveDescription(issue);
  const [isTheirVersionOpen, setIsTheirVersionOpen] = useState(false);
  const { baseHtml, isDraftRestored } = session;
  // While saving, the issue already shows the user's own text.
  const hasConflict = !isSaving && issue.descriptionHtml !== baseHtml;
  const clearDraft = () => dispatch(descriptionDraftCleared(issue.id));

  const { editor, isReady, pageKey, reloadPage, flushChanges } = useRichTextEditor({
    initialHtml: session.editorHtml,
    isEditable: !isSaving,
    onChange: (editorHtml, isInitial) => {
      const draft = { html: toStoredHtml(editorHtml), baseHtml };
      if (isInitial && !isDraftRestored) clearDraft();
      else dispatch(descriptionDraftChanged({ issueId: issue.id, draft }));
    },
  });
  const { uploads, addFiles, retryUpload, removeUpload } = useEditorUploads(editor, isReady);
  const { discardSheet, allowRemoval } = useDiscardGuard({
    title: "Keep your changes?",
    message: uploads.length > 0 ? `${DRAFT_MESSAGE} ${UPLOAD_WARNING}` : DRAFT_MESSAGE,
    hasChanges: hasDraft || uploads.length > 0,
    canKeepDraft: true,
    onDiscard: clearDraft,
  });

  // Keyboard.dismiss, which a sheet calls, does not reach a web view.
  const isSheetOpen = isTheirVersionOpen || discardSheet !== null;
  const blurEditor = useEffectEvent(() => editor.blur());
  useEffect(() => {
    if (isSheetOpen) blurEditor();
  }, [isSheetOpen]);

  async function saveAndClose() {
    const isSaved = await saveDescription(flushChanges);
    if (!isSaved || !navigation.isFocused()) return;
    allowRemoval();
    navigation.goBack();
  }

  function acceptTheirVersion() {
    clearDraft();
    onRestart();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <StackHeader
        title="Description"
        onCancel={navigation.goBack}
        trailing={
          <Button
            label="Save"
            size="small"
            isDisabled={isOffline || uploads.length > 0}
            isLoading={isSaving}
            onPress={saveAndClose}
          />
        }
      />
      <EditorBanners
        saveError={saveError}
        hasConflict={hasConflict}
        isDraftRestored={isDraftRestored}
        onViewConflict={() => setIsTheirVersionOpen(true)}
      />
      <View style={styles.fill}>
        <RichTextEditor key={pageKey} editor={editor} onTerminate={reloadPage} />
      </View>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.uploadScroller}>
        <UploadList
          uploads={uploads}
          onRetry={retryUpload}
          onRemove={removeUpload}
          style={styles.uploads}
        />
      </ScrollView>
      <View style={{ paddingBottom: insets.bottom }}>
        <EditorToolbar editor={editor} isDisabled={!isReady || isSaving} onPickFiles={addFiles} />
      </View>
      {isTheirVersionOpen && (
        <TheirVersionSheet
          issue={issue}
          onAccept={acceptTheirVersion}
          onClose={() => setIsTheirVersionOpen(false)}
        />
      )}
      {discardSheet}
    </KeyboardAvoidingView>
  );
}
