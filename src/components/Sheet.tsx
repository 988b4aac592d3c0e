import { useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";

import { hideToast } from "@/utils/toast";

import { SheetRegistryContext, type SheetProps } from "./sheetRegistry";

/**
 * A bottom sheet that is open while it is mounted. SheetProvider renders its content, so the
 * content sees the contexts above that provider, and not those of the calling screen.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  const registry = useContext(SheetRegistryContext);
  if (!registry) throw new Error("Sheet was rendered outside SheetProvider");

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // A toast is drawn above sheets, so it would cover their last rows.
    hideToast();
    return () => registry.closeSheet(id);
  }, [registry, id]);

  useLayoutEffect(() => registry.renderSheet(id, props), [registry, id, props]);

  return null;
}
