import { RichText } from "@10play/tentap-editor";

import type { RichTextEditorProps } from "@/adapters/types";

/** Must not pass onMessage, which would disconnect the editor's bridge. */
export function NativeRichTextEditor({ editor, onTerminate }: RichTextEditorProps) {
  return (
    <RichText
      testID="rich-text-editor"
      editor={editor}
      // The editor's style sheet applies the system's text size on both platforms.
      textZoom={100}
      // Following a link would replace the editor and its text with that page.
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}
