import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

import { DiscardSheet, type DiscardSheetProps } from "@/components/DiscardSheet";

type DiscardGuardOptions = Omit<DiscardSheetProps, "onDiscard" | "onClose"> & {
  hasChanges: boolean;
  /** For a form that stores its draft: also offers to leave without discarding it. */
  canKeepDraft?: boolean;
  /** Called when the user confirms, before the screen closes. */
  onDiscard?: () => void;
};

/**
 * Asks before Cancel, the back gesture or Android's back button closes a form with changes. Render
 * `discardSheet` in the screen, and call `allowRemoval` before navigating away after a save.
 */
export function useDiscardGuard({
  hasChanges,
  canKeepDraft,
  onDiscard,
  ...sheetProps
}: DiscardGuardOptions) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowRemoval() {
    isRemovalAllowedRef.current = true;
  }

  const discardSheet = blockedAction && (
    <DiscardSheet
      {...sheetProps}
      onDiscard={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onKeepDraft={canKeepDraft ? () => navigation.dispatch(blockedAction) : undefined}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowRemoval };
}
