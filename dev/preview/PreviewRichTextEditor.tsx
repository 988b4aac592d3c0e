import type { EditorBridge } from "@10play/tentap-editor";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type WebView from "react-native-webview";

import type { RichTextEditorProps } from "@/adapters/types";

/** Adds to tentap's page the globals and styles that its WebView injects on a phone. */
function createPage({ bridgeExtensions = [], ...editor }: EditorBridge): string {
  const configs = bridgeExtensions.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configs)),
    whiteListBridgeExtensions: bridgeExtensions.map(({ name }) => name),
    initialContent: editor.initialContent,
    editable: editor.editable,
    disableColorHighlight: editor.disableColorHighlight,
    contentInjected: true,
  };
  const script = `<script>
    Object.assign(window, ${JSON.stringify(globals).replaceAll("<", "\\u003c")});
    window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
  </script>`;
  const styles = bridgeExtensions.map(
    ({ name, extendCSS = "" }) => `<style data-tag="${name}">${extendCSS}</style>`,
  );
  return (editor.customSource ?? "").replace("<head>", (tag) => tag + script + styles.join(""));
}

/** Runs the phone's editor page in an iframe, which stands in for the WebView. */
export function PreviewRichTextEditor({ editor }: RichTextEditorProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => createPage(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => {
      const getFrameWindow = () => frameRef.current?.contentWindow?.window;
      const webView: Partial<WebView> = {
        postMessage: (message) => getFrameWindow()?.postMessage(message, "*"),
        injectJavaScript: (script) => getFrameWindow()?.eval(script),
        requestFocus: () => getFrameWindow()?.focus(),
      };
      return webView as WebView;
    },
    [],
  );

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source !== frameRef.current?.contentWindow) return;
    const message = JSON.parse(data);
    editor.bridgeExtensions?.forEach((bridge) => bridge.onEditorMessage?.(message, editor));
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Rich text editor"
      srcDoc={page}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
