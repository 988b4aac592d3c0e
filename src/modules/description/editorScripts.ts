// Scripts for what tentap's bridges have no message for. They run in the editor's page, and
// receive values only as JSON, so that a file name or an address stays text.

/** Runs body with `editor`, the Tiptap instance, which Tiptap attaches to the editable element. */
function createScript(body: string): string {
  return `((editor) => { ${body} })(document.querySelector(".ProseMirror").editor); true;`;
}

/** Labels the editor for screen readers, and keeps the caret in view as the keyboard opens. */
export const SETUP_SCRIPT = createScript(`
  editor.view.dom.setAttribute("role", "textbox");
  editor.view.dom.setAttribute("aria-multiline", "true");
  editor.view.dom.setAttribute("aria-label", "Description");
  window.onresize = () => editor.commands.scrollIntoView();
`);

/** Inserts an image on a line of its own, after the selection. */
export function createInsertImageScript(url: string, fileName: string): string {
  const image = { type: "image", attrs: { src: url, alt: fileName } };
  return createScript(`
    editor.commands.setTextSelection(editor.state.selection.to);
    if (editor.state.selection.$to.parentOffset > 0) editor.commands.splitBlock();
    editor.commands.insertContent(${JSON.stringify(image)});
    editor.commands.splitBlock();
  `);
}

/** Inserts a link after the selection, with a space on either side. */
export function createInsertLinkScript(href: string, text: string): string {
  const link = { type: "text", text, marks: [{ type: "link", attrs: { href } }] };
  return createScript(`
    const { to, $to } = editor.state.selection;
    const space = { type: "text", text: " " };
    const leadingNodes = $to.nodeBefore?.text?.endsWith(" ") === false ? [space] : [];
    editor.chain().insertContentAt(to, [...leadingNodes, ${JSON.stringify(link)}, space]).scrollIntoView().run();
  `);
}
