<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" />
    <title>%WEB_TITLE%</title>
    <script>
      // Before the first paint, so that a dark launch shows no light frame.
      {
        const choice = JSON.parse(localStorage.getItem('device'))?.state.theme ?? 'system';
        const isDark =
          choice === 'dark' || (choice === 'system' && matchMedia('(prefers-color-scheme: dark)').matches);
        document.documentElement.dataset.scheme = isDark ? 'dark' : 'light';
      }
    </script>
    <style>
      /* A test holds these values to constants/palette.json. */
      [data-scheme='light'] {
        color-scheme: light;
        --page: #f7faf7;
        --action: #146c38;
        --controlEdge: #76857c;
        --selection: #188f4547;
      }
      [data-scheme='dark'] {
        color-scheme: dark;
        --page: #0e1511;
        --action: #7fd6a0;
        --controlEdge: #7c8f82;
        --selection: #3fc17259;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: var(--page);
      }
      html {
        caret-color: var(--action);
        accent-color: var(--action);
        scrollbar-color: var(--controlEdge) transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      * {
        scrollbar-width: thin;
      }
      ::selection {
        background: var(--selection);
      }
      :focus-visible {
        outline: 2px solid var(--action);
        outline-offset: 2px;
      }
      :is(input, textarea):focus-visible {
        outline-offset: -2px;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <noscript>Food Training Tracker needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" role="status"></div>
  </body>
</html>
