import { RichText } from "@10play/tentap-editor";

import type { RichTextEditorProps } from "@/adapters/types";

/** Must not pass onMessage, which would disconnect the editor's bridge. */
export function NativeRichTextEditor({ editor, onTerminate }: RichTextEditorProps) {
  // On Android, tentap calls this from a timer that it does not clear on unmount.
  function updateScrollThresholdAndMargin(offset: number) {
    if (editor.webviewRef.current) editor.updateScrollThresholdAndMargin(offset);
  }

  return (
    <RichText
      testID="rich-text-editor"
      editor={{ ...editor, updateScrollThresholdAndMargin }}
      // The editor's style sheet applies the system's text size on both platforms.
      textZoom={100}
      // The web view hands a URL outside this list to another app, without calling the handler below.
      originWhitelist={["*"]}
      // Following a link would replace the editor and its text with that page.
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}
