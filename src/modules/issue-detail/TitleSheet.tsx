import { useState } from "react";
import { View } from "react-native";

import type { IssueSummary } from "@/api/generated";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ConflictBanner } from "@/components/ConflictBanner";
import { DiscardSheet } from "@/components/DiscardSheet";
import { IssueTitleInput } from "@/components/IssueTitleInput";
import { OfflineNote } from "@/components/OfflineNote";
import { Sheet } from "@/components/Sheet";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { isValidTitle } from "@/utils/issueTitle";

import { useStyles } from "./TitleSheet.styles";
import { useTitleDraft } from "./useTitleDraft";

type TitleSheetProps = { issue: IssueSummary; onClose: () => void };

export function TitleSheet({ issue, onClose }: TitleSheetProps) {
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const draft = useTitleDraft(issue);
  const [openSheet, setOpenSheet] = useState<"discard" | "conflict" | null>(null);
  const canSave = draft.differsFromIssue && isValidTitle(draft.text) && !isOffline;

  function saveTitle() {
    if (!canSave) return;
    draft.saveDraft();
    onClose();
  }

  function discardTitle() {
    draft.clearDraft();
    onClose();
  }

  function requestClose() {
    if (draft.hasChanges) setOpenSheet("discard");
    else discardTitle();
  }

  return (
    <>
      <Sheet
        title="Edit title"
        subtitle={issue.key}
        action={{
          label: "Cancel",
          color: "textSecondary",
          variant: "option",
          onPress: requestClose,
        }}
        footer={<Button label="Save" isDisabled={!canSave} onPress={saveTitle} />}
        onClose={requestClose}
      >
        <View style={styles.content}>
          {isOffline && <OfflineNote />}
          {draft.hasConflict && <ConflictBanner onView={() => setOpenSheet("conflict")} />}
          <IssueTitleInput
            value={draft.text}
            onChangeText={draft.setText}
            onSubmitEditing={saveTitle}
            style={styles.input}
          />
        </View>
      </Sheet>
      {openSheet === "discard" && (
        <DiscardSheet onDiscard={discardTitle} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "conflict" && (
        <ConfirmSheet
          title="Their version"
          message={issue.title}
          confirmLabel="Use their version"
          cancelLabel="Keep editing mine"
          onConfirm={draft.resetDraft}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
