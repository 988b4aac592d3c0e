import { ConfirmSheet } from "./ConfirmSheet";

export type DiscardSheetProps = {
  title?: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  onDiscard: () => void;
  /** Offers to leave and keep the text as a draft. */
  onKeepDraft?: () => void;
  onClose: () => void;
};

/** Asks before typed text is dropped. */
export function DiscardSheet({
  title = "Discard your changes?",
  message = "What you’ve typed won’t be saved.",
  confirmLabel = "Discard",
  cancelLabel = "Keep editing",
  onDiscard,
  onKeepDraft,
  onClose,
}: DiscardSheetProps) {
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      isDestructive
      alternative={onKeepDraft && { label: "Keep draft", onPress: onKeepDraft }}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
