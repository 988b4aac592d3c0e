import { useLayoutEffect, useRef, type Ref } from "react";
import { View, type ViewProps } from "react-native";

type ListCellProps = ViewProps & { ref?: Ref<View> };

/**
 * The CellRendererComponent of every FlashList. FlashList's layout handler throws for an index that
 * the list no longer has, and a layout event can arrive after the list has shrunk. This passes the
 * event to the handler of the cell's current index, and drops it once the cell has unmounted.
 */
export function ListCell({ onLayout, ...viewProps }: ListCellProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
