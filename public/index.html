<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The page and leaf colours of src/theme/palettes.ts, which has not loaded yet. */
      body {
        overflow: hidden;
        background: light-dark(#fafbf8, #0f140f);
      }
      :focus-visible {
        outline: 2px solid light-dark(#3f7020, #a3d36e);
        outline-offset: -2px;
      }
      #root {
        display: flex;
      }
      select {
        appearance: none;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
