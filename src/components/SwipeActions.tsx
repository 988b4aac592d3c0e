import type { LucideIcon } from "lucide-react-native";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { ACTION_WIDTH, useStyles } from "./SwipeActions.styles";
import { Text } from "./Text";
import { IsPressBlockedContext, Touchable } from "./Touchable";
import type { Action } from "./types";

export type SwipeAction = Action & { icon: LucideIcon; tone: Tone };

type SwipeActionsProps = {
  /** The row must also offer these as accessibilityActions: screen readers cannot swipe. */
  actions: readonly SwipeAction[];
  /** Identifies the item, so that a recycled row does not stay open for another item. */
  recycleKey: string;
  isDisabled?: boolean;
  children: ReactNode;
};

/** At most one row in the app is open. */
let openRow: SwipeableMethods | null = null;

function replaceOpenRow(row: SwipeableMethods | null) {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

export function SwipeActions({ actions, recycleKey, isDisabled, children }: SwipeActionsProps) {
  const styles = useStyles();
  const colors = useColors();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const isEnabled = !isDisabled && actions.length > 0;

  // These are stable because Swipeable rebuilds its gestures when a callback changes.
  const handleDragStart = useCallback(() => {
    replaceOpenRow(rowRef.current);
    setIsRevealed(true);
  }, []);
  const handleClose = useCallback(() => setIsRevealed(false), []);

  // The cleanup closes a revealed row at once when its item changes or it is disabled.
  useEffect(() => {
    if (!isRevealed) return;
    const row = rowRef.current;
    return () => {
      row?.reset();
      setIsRevealed(false);
    };
  }, [isRevealed, recycleKey, isEnabled]);

  // The container has its width from the start, since Swipeable measures it as the drag begins.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        actions.map(({ label, icon: Icon, tone, onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              replaceOpenRow(null);
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[tones[tone].background] }]}
          >
            <Icon size={20} color={colors[tones[tone].foreground]} />
            <Text
              variant="pill"
              color={tones[tone].foreground}
              style={styles.label}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={rowRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      childrenContainerStyle={styles.row}
    >
      <IsPressBlockedContext value={isRevealed}>{children}</IsPressBlockedContext>
    </Swipeable>
  );
}
