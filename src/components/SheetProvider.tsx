import { useCallback, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { SheetLayer } from "./SheetLayer";
import { useStyles } from "./SheetProvider.styles";
import { SheetRegistryContext, type SheetProps, type SheetRegistry } from "./sheetRegistry";

type SheetEntry = { id: string; props: SheetProps; isOpen: boolean };

type SheetProviderProps = { children: ReactNode };

/**
 * Renders every Sheet above its children, in the order of opening. It replaces the library's
 * BottomSheetModal, which stays on screen if it is unmounted before its first layout, and which
 * leaves the screen behind it reachable for TalkBack.
 */
export function SheetProvider({ children }: SheetProviderProps) {
  const styles = useStyles();
  const [entries, setEntries] = useState<SheetEntry[]>([]);

  const registry = useMemo<SheetRegistry>(
    () => ({
      renderSheet: (id, props) =>
        setEntries((current) => {
          const entry = { id, props, isOpen: true };
          if (!current.some((other) => other.id === id)) return [...current, entry];
          return current.map((other) => (other.id === id ? entry : other));
        }),
      closeSheet: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );

  const removeSheet = useCallback(
    (id: string) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    [],
  );

  const topEntry = entries.filter((entry) => entry.isOpen).at(-1);

  return (
    <SheetRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer
          key={entry.id}
          id={entry.id}
          sheetProps={entry.props}
          isOpen={entry.isOpen}
          isTopmost={entry === topEntry}
          onExited={removeSheet}
        />
      ))}
    </SheetRegistryContext>
  );
}
