import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useState, type ReactNode, type RefObject } from "react";
import { useWindowDimensions, View, type TextInput as NativeTextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Comment, IssueSummary, UserSummary } from "@/api/generated";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { TextInput } from "@/components/TextInput";
import { AttachmentSourceSheet } from "@/modules/attachments/AttachmentSourceSheet";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

import { useStyles } from "./CommentComposer.styles";
import { ComposerHeader } from "./ComposerHeader";
import { MentionPicker } from "./MentionPicker";
import type { CommentActions } from "./useCommentActions";
import { useComposer } from "./useComposer";
import { useMentionInput } from "./useMentionInput";

/** Of the window's height. It leaves room for the mention picker above a small phone's keyboard. */
const MAX_INPUT_HEIGHT_RATIO = 0.17;

type CommentComposerProps = {
  issue: IssueSummary;
  comments: Comment[];
  inputRef: RefObject<NativeTextInput | null>;
  actions: CommentActions;
  /** The list above the composer. The mention picker floats over it, and typing does not render it. */
  children: ReactNode;
};

export function CommentComposer({
  issue,
  comments,
  inputRef,
  actions,
  children,
}: CommentComposerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxInputHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  const project = useAppSelector(selectCatalog).projectsById.get(issue.projectId);
  const [isAttaching, setIsAttaching] = useState(false);
  const composer = useComposer(issue.id, comments, actions);
  const { body, editedComment, repliedComment, isOffline } = composer;
  const { inputProps, matchingMembers, selectMember } = useMentionInput(
    body,
    project?.members ?? [],
    composer.changeBody,
  );
  const onlinePlaceholder = repliedComment ? "Write a reply…" : "Add a comment…";

  function mentionMember(member: UserSummary) {
    selectMember(member);
    inputRef.current?.focus();
  }

  return (
    <>
      <View style={styles.list}>
        {children}
        {matchingMembers.length > 0 && (
          <MentionPicker members={matchingMembers} onSelect={mentionMember} />
        )}
      </View>
      <View style={[styles.composer, { paddingBottom: insets.bottom }]}>
        <ComposerHeader composer={composer} />
        {composer.isTooLong && (
          <View style={styles.error}>
            <FieldError message="That’s too long for one comment. Shorten it, or attach it as a file." />
          </View>
        )}
        <View style={styles.inputRow}>
          <IconButton
            icon={Paperclip}
            label="Attach to comment"
            color="textSecondary"
            isDisabled={isOffline}
            onPress={() => setIsAttaching(true)}
          />
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label="Comment"
            placeholder={isOffline ? "Go online to comment" : onlinePlaceholder}
            multiline
            // Losing the connection in mid-sentence must not close the keyboard.
            readOnly={isOffline && body.text === ""}
            style={[styles.input, { maxHeight: maxInputHeight }]}
          />
          <IconButton
            icon={editedComment ? Check : ArrowUp}
            label={editedComment ? "Save comment" : "Send"}
            variant="filled"
            isDisabled={!composer.canSend}
            onPress={composer.sendDraft}
          />
        </View>
      </View>
      {isAttaching && (
        <AttachmentSourceSheet
          onPick={composer.uploads.addFiles}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </>
  );
}
