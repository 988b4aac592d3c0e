import type { EditorBridge } from "@10play/tentap-editor";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod/mini";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { parseAttachmentId } from "@/modules/attachments/attachmentUrls";

import { createInsertLinkScript } from "./editorScripts";
import { useStyles } from "./LinkSheet.styles";
import { parseLinkUrl } from "./linkUrl";

const linkSchema = z.object({
  address: z
    .string()
    .check(
      z.refine(parseLinkUrl, "Enter a web address, such as example.com, or an email address."),
    ),
  text: z.string(),
});

type LinkSheetProps = { editor: EditorBridge; onClose: () => void };

/** Links the selected text, edits the link at the caret, or else inserts a new link. */
export function LinkSheet({ editor, onClose }: LinkSheetProps) {
  const styles = useStyles();
  const [{ activeLink, canSetLink: hasSelection }] = useState(editor.getEditorState);
  const isNewText = !activeLink && !hasSelection;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(linkSchema),
    defaultValues: { address: parseAttachmentId(activeLink) ? "" : (activeLink ?? ""), text: "" },
  });

  const applyLink = handleSubmit(({ address, text }) => {
    const url = parseLinkUrl(address) ?? address;
    if (isNewText) editor.injectJS(createInsertLinkScript(url, text.trim() || address.trim()));
    else editor.setLink(url);
    onClose();
  });

  function removeLink() {
    editor.setLink("");
    onClose();
  }

  return (
    <Sheet
      title={activeLink ? "Edit link" : "Add link"}
      action={activeLink ? { label: "Remove link", onPress: removeLink } : undefined}
      footer={<Button label={activeLink ? "Update link" : "Add link"} onPress={applyLink} />}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="address"
          label="Address"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => applyLink()}
        />
        {isNewText && (
          <FormTextField
            control={control}
            name="text"
            label="Text (optional)"
            returnKeyType="done"
            onSubmitEditing={() => applyLink()}
          />
        )}
      </View>
    </Sheet>
  );
}
