import { createContext, type ReactElement, type ReactNode } from "react";
import type { FlatListProps } from "react-native";

import type { ActionLinkProps } from "./ActionLink";

/** Connects a virtualised list to the sheet that it fills. */
export type SheetListProps = Pick<
  FlatListProps<unknown>,
  "style" | "contentContainerStyle" | "keyboardShouldPersistTaps" | "onContentSizeChange"
>;

export type SheetProps = {
  title: string;
  subtitle?: string;
  action?: ActionLinkProps;
  /** Pinned below the title, such as a search field. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Asks the owner to unmount the sheet. If the owner does not, the sheet stays open. */
  onClose: () => void;
  /** Scrolling content. It has 20 points of padding on each side. */
  children?: ReactNode;
  /** Renders a BottomSheetFlatList in place of children. */
  renderList?: (listProps: SheetListProps) => ReactElement;
};

export type SheetRegistry = {
  renderSheet: (id: string, props: SheetProps) => void;
  closeSheet: (id: string) => void;
};

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);
