import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { TextInput, View, type LayoutChangeEvent } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import type { SheetListProps } from "./sheetRegistry";

/** Leaves room for an error message below the input. */
const INPUT_MARGIN = 36;

type SheetScrollViewProps = SheetListProps & { children: ReactNode };

/** Scrolls to the focused input when the keyboard leaves too little room for the content. */
export function SheetScrollView({ children, ...scrollProps }: SheetScrollViewProps) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const offset = y + height + INPUT_MARGIN - viewportHeightRef.current;
          if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return (
    <BottomSheetScrollView ref={scrollViewRef} onLayout={handleLayout} {...scrollProps}>
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
