import type { CustomMixedRenderer } from "@native-html/render";
import { useContext, type ComponentProps } from "react";

import { parseAttachmentId } from "@/modules/attachments/attachmentUrls";
import { isExternalUrl, openUrl } from "@/utils/openUrl";
import { showToast } from "@/utils/toast";

import { RichTextContext } from "./richTextContext";

/** Opens http, https, mailto and attachment links, and no others. */
export function LinkRenderer({ TDefaultRenderer, ...props }: ComponentProps<CustomMixedRenderer>) {
  const { findAttachment, openAttachment } = useContext(RichTextContext);
  const { href = "" } = props.tnode.attributes;

  function openLink() {
    const attachment = findAttachment(href);
    if (attachment) openAttachment(attachment);
    else if (isExternalUrl(href)) openUrl(href);
    else if (parseAttachmentId(href)) showToast({ message: "That file has been removed." });
  }

  return <TDefaultRenderer {...props} onPress={openLink} />;
}
