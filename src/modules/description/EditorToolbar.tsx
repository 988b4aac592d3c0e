import { useBridgeState, type EditorBridge } from "@10play/tentap-editor";
import Bold from "lucide-react-native/icons/bold";
import ImageIcon from "lucide-react-native/icons/image";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useState } from "react";
import { View } from "react-native";

import type { PickedFile } from "@/adapters/types";
import { IconButton } from "@/components/IconButton";
import { useOnlineGuard } from "@/hooks/useOnlineGuard";
import { AttachmentSourceSheet } from "@/modules/attachments/AttachmentSourceSheet";

import { useStyles } from "./EditorToolbar.styles";
import { LinkSheet } from "./LinkSheet";

type SheetName = "link" | "image" | "file";

type EditorToolbarProps = {
  editor: EditorBridge;
  isDisabled: boolean;
  onPickFiles: (files: PickedFile[]) => void;
};

export function EditorToolbar({ editor, isDisabled, onPickFiles }: EditorToolbarProps) {
  const styles = useStyles();
  const runIfOnline = useOnlineGuard();
  const state = useBridgeState(editor);
  const [sheetName, setSheetName] = useState<SheetName>();

  function openSheet(name: SheetName) {
    // Keyboard.dismiss, which a sheet calls, does not reach a web view.
    editor.blur();
    setSheetName(name);
  }

  function closeSheet() {
    setSheetName(undefined);
    editor.focus(null);
  }

  const buttons = [
    { label: "Bold", icon: Bold, isActive: state.isBoldActive, onPress: editor.toggleBold },
    { label: "Italic", icon: Italic, isActive: state.isItalicActive, onPress: editor.toggleItalic },
    {
      label: "Bulleted list",
      icon: List,
      isActive: state.isBulletListActive,
      onPress: editor.toggleBulletList,
    },
    {
      label: "Numbered list",
      icon: ListOrdered,
      isActive: state.isOrderedListActive,
      onPress: editor.toggleOrderedList,
    },
    { label: "Link", icon: Link, isActive: state.isLinkActive, onPress: () => openSheet("link") },
    {
      label: "Insert image",
      icon: ImageIcon,
      onPress: () => runIfOnline(() => openSheet("image")),
    },
    { label: "Insert file", icon: Paperclip, onPress: () => runIfOnline(() => openSheet("file")) },
  ];

  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {buttons.map((button) => (
        <IconButton key={button.label} {...button} isDisabled={isDisabled} />
      ))}
      {sheetName === "link" && <LinkSheet editor={editor} onClose={closeSheet} />}
      {(sheetName === "image" || sheetName === "file") && (
        <AttachmentSourceSheet
          isImageOnly={sheetName === "image"}
          onPick={onPickFiles}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
