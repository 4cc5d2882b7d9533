<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; connect-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="description" content="An offline journal for doll collectors." />
    <meta name="theme-color" content="#FBF7F4" />
    <title>Doll Journal</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
      }
      /* Chinese and Japanese break anywhere: keep words whole, and leave no character alone on a line. */
      html:not(:lang(en)) {
        line-break: strict;
        word-break: auto-phrase;
        text-wrap-style: pretty;
      }
      body {
        overflow: hidden;
        background: light-dark(#fbf7f4, #1b1619);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#a63d62, #f09ab8);
      }
      /* Weaker than a control's own offset, which keeps its ring inside what would clip it. */
      :where(:focus-visible) {
        outline-offset: 1px;
      }
      /* A screen takes the focus only so that Tab and screen readers start there. */
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* A picture that fills its frame would hide a ring around it. */
      button:focus-visible:has(> img)::after {
        content: '';
        position: absolute;
        inset: 6px;
        border-radius: 16px;
        outline: inherit;
        box-shadow: 0 0 0 5px light-dark(#fff, #272024);
      }
      /* A covered screen stays laid out: at a size of zero a list mounts every row and forgets its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* So does a tab that is not shown, which would leave its controls in the way of the Tab key. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
          scroll-behavior: auto !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Doll Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
