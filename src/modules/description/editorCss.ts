import type { Colors } from "@/styles/colors";
import { radii } from "@/styles/metrics";
import { MAX_FONT_SCALE, typography } from "@/styles/typography";

/** Mirrors the rich text view. A web view cannot use the app's fonts, so it has the system's. */
export function createEditorCss(colors: Colors, fontScale: number): string {
  const fontSize = typography.option.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return `
    html { background: ${colors.surface}; font-size: ${fontSize}px; -webkit-text-size-adjust: none; }
    .ProseMirror {
      box-sizing: border-box;
      padding: 12px 16px;
      font: 1rem/1.5 -apple-system, Roboto, Arial, sans-serif;
      color: ${colors.text};
      caret-color: ${colors.primary};
    }
    .ProseMirror * { margin: 0; }
    .ProseMirror > * + *, .ProseMirror blockquote > * + * { margin-top: 8px; }
    h1, h2, h3, h4, h5, h6 { font-size: 1rem; font-weight: 600; line-height: 1.35; }
    h1 { font-size: 1.35rem; }
    h2 { font-size: 1.2rem; }
    h3 { font-size: 1.1rem; }
    ul, ol { padding-left: 1.5em; }
    a { color: ${colors.primary}; font-weight: 500; text-decoration: none; }
    code { padding: 0.1em 0.25em; color: inherit; background: ${colors.surfaceMuted}; font-family: Menlo, monospace; }
    blockquote { padding-left: 12px; border-left-color: ${colors.border}; color: ${colors.textSecondary}; }
    img[src] {
      min-width: 44px;
      min-height: 44px;
      max-width: calc(100% - 4px);
      max-height: 360px;
      object-fit: contain;
      vertical-align: bottom;
      border-radius: ${radii.field}px;
      background: ${colors.surfaceMuted};
    }
    img.ProseMirror-selectednode { outline: 2px solid ${colors.primary}; }
    .is-editor-empty:first-child::before { color: ${colors.textSecondary}; }
  `;
}
