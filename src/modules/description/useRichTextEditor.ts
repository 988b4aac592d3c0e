import { CoreBridge, useEditorBridge } from "@10play/tentap-editor";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Platform, useWindowDimensions } from "react-native";

import { useAdapters } from "@/adapters/context";
import { useColors } from "@/styles/theme";

import { createEditorCss } from "./editorCss";
import { createEditorBridges, createEditorPage } from "./editorPage";
import { SETUP_SCRIPT } from "./editorScripts";

/** tentap's getHTML never settles if the page does not answer. */
const READ_TIMEOUT_MS = 1500;
const CARET_MARGIN = 16;

type RichTextEditorOptions = {
  initialHtml: string;
  isEditable: boolean;
  /** isInitial is true if the document is back to how it was loaded. */
  onChange: (html: string, isInitial: boolean) => void;
};

/** Render the RichTextEditor adapter with `editor`, `key={pageKey}` and `onTerminate={reloadPage}`. */
export function useRichTextEditor({ initialHtml, isEditable, onChange }: RichTextEditorOptions) {
  const { apiUrl } = useAdapters();
  const colors = useColors();
  const css = createEditorCss(colors, useWindowDimensions().fontScale);
  const [page, setPage] = useState({ key: 0, html: initialHtml });
  // A count, because tentap loads its page twice on iOS.
  const [readyCount, setReadyCount] = useState(0);
  // Both are in the editor's own serialisation, which differs from the server's for the same text.
  const htmlRef = useRef<{ initial: string; latest: string }>(undefined);

  const editor = useEditorBridge({
    bridgeExtensions: useMemo(
      () => createEditorBridges(css, () => setReadyCount((count) => count + 1)),
      [css],
    ),
    customSource: useMemo(() => createEditorPage(apiUrl), [apiUrl]),
    theme: useMemo(() => ({ webview: { backgroundColor: colors.surface } }), [colors]),
    initialContent: page.html,
    editable: isEditable,
    autofocus: true,
    disableColorHighlight: true,
    // On Android this keeps the caret clear of the bottom edge. On iOS it would pad the text by the
    // keyboard's height, although the screen has shrunk the editor already.
    avoidIosKeyboard: Platform.OS === "android",
    onChange: () => void readHtml(),
  });

  async function readHtml() {
    const html = await editor.getHTML();
    const { initial = html, latest = html } = htmlRef.current ?? {};
    htmlRef.current = { initial, latest: html };
    if (html !== latest) onChange(html, html === initial);
  }

  /** Reports a change that is still on its way from the page. */
  function flushChanges(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, READ_TIMEOUT_MS);
      readHtml().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  function reloadPage() {
    setReadyCount(0);
    setPage({ key: page.key + 1, html: htmlRef.current?.latest ?? page.html });
  }

  const setUpPage = useEffectEvent(() => {
    editor.injectJS(SETUP_SCRIPT);
    editor.updateScrollThresholdAndMargin(CARET_MARGIN);
    readHtml();
  });
  const applyCss = useEffectEvent((pageCss: string) => editor.injectCSS(pageCss, CoreBridge.name));
  const isReady = readyCount > 0;

  useEffect(() => {
    if (readyCount > 0) setUpPage();
  }, [readyCount]);

  useEffect(() => {
    if (isReady) applyCss(css);
  }, [css, isReady]);

  return { editor, isReady, pageKey: page.key, reloadPage, flushChanges };
}
