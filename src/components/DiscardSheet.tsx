import { ConfirmSheet } from "./ConfirmSheet";

export type DiscardSheetProps = {
  title?: string;
  message?: string;
  onDiscard: () => void;
  onClose: () => void;
};

/** Asks before typed text is dropped. */
export function DiscardSheet({
  title = "Discard your changes?",
  message = "What you’ve typed won’t be saved.",
  onDiscard,
  onClose,
}: DiscardSheetProps) {
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
