import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { useEffect, useMemo, useRef, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "@/hooks/useHardwareBack";
import { ANIMATION_DURATION_MS } from "@/styles/metrics";

import { SheetContent } from "./SheetContent";
import { useStyles } from "./SheetLayer.styles";
import type { SheetProps } from "./sheetRegistry";

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSED_INDEX = -1;
const TOP_GAP = 32;

type SheetLayerProps = {
  id: string;
  sheetProps: SheetProps;
  isOpen: boolean;
  isTopmost: boolean;
  onExited: (id: string) => void;
};

/** The backdrop, gestures and animation of one sheet. */
export function SheetLayer({ id, sheetProps, isOpen, isTopmost, onExited }: SheetLayerProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - TOP_GAP;
  const sheetRef = useRef<BottomSheet>(null);
  const hasAppearedRef = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  // The library rejects a snap point of 0, which is the height until the first layout.
  const height = Math.max(1, Math.ceil(Math.min(contentHeight, maxHeight)));
  const snapPoints = useMemo(() => [height], [height]);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));
  const { onClose } = sheetProps;

  useEffect(() => {
    if (isOpen) return;
    if (!hasAppearedRef.current) return onExited(id);
    sheetRef.current?.forceClose();
    const exitTimer = setTimeout(() => onExited(id), ANIMATION_DURATION_MS);
    return () => clearTimeout(exitTimer);
  }, [id, isOpen, onExited]);

  useHardwareBack(onClose, isTopmost);

  function requestClose() {
    if (isOpen) onClose();
  }

  function handleAnimate(_fromIndex: number, toIndex: number) {
    hasAppearedRef.current = true;
    if (toIndex === CLOSED_INDEX) requestClose();
  }

  /** The owner can decline to close after a drag, for example to ask about unsaved text. */
  function reopenIfMounted() {
    if (isOpen) sheetRef.current?.expand();
  }

  return (
    <View
      role="dialog"
      aria-label={sheetProps.title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={requestClose}
      style={[styles.layer, !isOpen && styles.exiting]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        activeOffsetY={[-8, 8]}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onAnimate={handleAnimate}
        onClose={reopenIfMounted}
      >
        <SheetContent
          {...sheetProps}
          isTopmost={isTopmost}
          height={height}
          onHeightChange={setContentHeight}
        />
      </BottomSheet>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={requestClose}
        style={[styles.closeTarget, { bottom: height }]}
      />
    </View>
  );
}

/** The default background is a focusable element named "Bottom Sheet". */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}
