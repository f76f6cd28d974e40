<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f9fafb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111827" media="(prefers-color-scheme: dark)" />
    <title>Paperless Meeting</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* As on a tablet, an icon keeps its size beside a long text. */
      svg {
        flex-shrink: 0;
      }
      :where(:focus-visible) {
        outline: 2px solid #3b82f6;
        outline-offset: -1px;
      }
      /* A filled button needs a gap, or the ring would vanish in it. */
      :where(button:focus-visible) {
        outline-offset: 1px;
      }
      /* The toast library's wrapper is as wide as the window, and would take the clicks under it. */
      div:has(> div > [data-testid='toast']),
      [data-testid='toast'] {
        pointer-events: none !important;
      }
      [data-testid='toast'] button {
        pointer-events: auto;
      }
      .notice {
        max-width: 32em;
        margin: auto;
        padding: 24px;
        font: 1rem/1.5 sans-serif;
        color: #111827;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111827;
        }
        .notice {
          color: #f9fafb;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Paperless Meeting needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script src="/browserCheck.js"></script>
  </body>
</html>
