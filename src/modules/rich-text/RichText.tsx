import { RenderHTMLSource } from "@native-html/render";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Attachment } from "@/api/generated";
import { parseAttachmentId } from "@/modules/attachments/attachmentUrls";
import { useAttachmentViewer } from "@/modules/attachments/useAttachmentViewer";

import { RichTextContext } from "./richTextContext";

type RichTextProps = {
  html: string;
  /** The records of the attachments that html embeds or links to. */
  attachments?: Attachment[];
};

/** Shows a description or a comment. Needs RichTextProvider above it. */
export const RichText = memo(function RichText({ html, attachments = [] }: RichTextProps) {
  const { width } = useWindowDimensions();
  const { openAttachment, viewer } = useAttachmentViewer(attachments);

  function findAttachment(url: string | undefined) {
    const attachmentId = parseAttachmentId(url);
    return attachments.find(({ id }) => id === attachmentId);
  }

  return (
    <View>
      <RichTextContext value={{ findAttachment, openAttachment }}>
        <RenderHTMLSource source={{ html }} contentWidth={width} />
      </RichTextContext>
      {viewer}
    </View>
  );
});
