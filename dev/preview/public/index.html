<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <title>Tessera</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A phone draws no scrollbar track, tap highlight or focus outline around a text input. */
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      input,
      textarea,
      [contenteditable] {
        outline: none;
      }
      /* A native text input shrinks in a row; a browser's keeps its intrinsic width. */
      input,
      textarea {
        min-width: 0;
      }
      /* A native icon keeps its size in a row. */
      svg {
        flex-shrink: 0;
      }
      /* A native multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A browser scrolls a sheet's clipped containers to reveal a focused control. */
      [role="dialog"],
      [role="dialog"] > div {
        overflow: clip !important;
      }
      /* Expo's refresh indicator would cover the first tab, also in screenshots. */
      .__expo_fast_refresh {
        display: none !important;
      }
      /* On a phone a covered screen keeps its layout. Without one, FlashList mounts every row. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      .phone-backdrop {
        flex: 1;
        display: grid;
        place-items: center;
        background: #dcdbea;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100vh - 56px);
        border: 10px solid #0b0a14;
        border-radius: 32px;
        box-shadow: 0 24px 64px rgb(22 21 43 / 30%);
      }
      .dev-button {
        position: fixed;
        right: 16px;
        bottom: 16px;
        padding: 8px 12px;
      }
      @media (prefers-color-scheme: dark) {
        .phone-backdrop {
          background: #2a2842;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
