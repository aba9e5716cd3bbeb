<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F2F2F7" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f2f7, #000);
      }
      #root {
        display: flex;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Groups and cards clip their content, and would clip a ring drawn outside it. */
      :focus-visible {
        outline-offset: -2px;
      }
      @media (hover: hover) {
        :is(a[href], button, [role='tab'], [role='radio'], [role='checkbox'], [role='switch']):not(
            [aria-disabled='true']
          ):hover {
          background-image: linear-gradient(#80808014, #80808014);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Appen behöver JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
