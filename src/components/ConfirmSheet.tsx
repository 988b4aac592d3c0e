import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import type { Action } from "./types";

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice, shown first. */
  alternative?: Action;
  /** Called after onClose. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  alternative,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {alternative && <Button {...alternative} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={handleConfirm}
          />
          <Button label={cancelLabel} variant="soft" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
