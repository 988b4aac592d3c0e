import {
  BlockquoteBridge,
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  CoreEditorActionType,
  editorHtml,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
} from "@10play/tentap-editor";

/** Returns tentap's page with a policy that keeps a pasted image from loading from another host. */
export function createEditorPage(apiUrl: string): string {
  const policy = `img-src ${new URL(apiUrl).origin}`;
  const policyTag = `<meta http-equiv="Content-Security-Policy" content="${policy}">`;
  return editorHtml.replace("<head>", `<head>${policyTag}`);
}

/** The editor's schema. It holds exactly the markup that the server admits in a description. */
export function createEditorBridges(css: string, onReady: () => void) {
  return [
    BlockquoteBridge,
    BoldBridge,
    BulletListBridge,
    // By default, code strips the bold, italic or link around it.
    CodeBridge.extendExtension({ excludes: "code" }),
    HardBreakBridge,
    HeadingBridge,
    HistoryBridge,
    // A block image would lose its link, and leave no place for the caret at the end of the text.
    ImageBridge.configureExtension({ inline: true, allowBase64: false }),
    ItalicBridge,
    // An inclusive link would absorb whatever is typed after it.
    LinkBridge.configureExtension({ HTMLAttributes: { target: null, rel: null } }).extendExtension({
      inclusive: false,
    }),
    ListItemBridge,
    OrderedListBridge,
    PlaceholderBridge.configureExtension({ placeholder: "Add details, steps or links…" }),
    StrikeBridge,
    // Last, so that its styles override those of the other bridges.
    CoreBridge.configureCSS(css),
    new BridgeExtension<unknown, unknown, { type: string }>({
      forceName: "readyListener",
      onEditorMessage: ({ type }) => {
        if (type === CoreEditorActionType.EditorReady) onReady();
        return false;
      },
    }),
  ];
}
