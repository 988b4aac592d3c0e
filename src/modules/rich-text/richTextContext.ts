import { createContext } from "react";

import type { Attachment } from "@/api/generated";

type RichTextActions = {
  /** Returns the attachment that a `src` or `href` refers to, unless it has been removed. */
  findAttachment: (url: string | undefined) => Attachment | undefined;
  openAttachment: (attachment: Attachment) => void;
};

/** Passes one document's attachments to the renderers, which all documents share. */
export const RichTextContext = createContext<RichTextActions>({
  findAttachment: () => undefined,
  openAttachment: () => {},
});
