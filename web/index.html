<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Kanji Vocabulary Study</title>
    <link rel="icon" href="../assets/icon.svg" />
    <style>
      /* The theme's background, which must be painted before any script has run. */
      html {
        background: light-dark(#f6f4ef, #121116);
        overscroll-behavior: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* The answer field is a plain input, and the browser's own grey is too dim in the dark. */
      ::placeholder {
        color: color-mix(in srgb, currentColor 65%, transparent);
      }
      #root {
        display: flex;
        flex-direction: column;
      }
    </style>
    <!-- launch config -->
    <script type="module" src="./page/main.ts"></script>
  </head>
  <body>
    <noscript>Kanji Vocabulary Study needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
