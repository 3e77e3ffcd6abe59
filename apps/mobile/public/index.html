<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Tidy your whole home, one category at a time." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171513" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Sheets and toasts are placed within the body, so they follow when it fits the keyboard. */
      body {
        position: fixed;
        width: 100%;
        contain: layout;
        overflow: hidden;
        background: #faf7f2;
      }
      #root {
        display: flex;
      }
      :root:lang(de) {
        -webkit-hyphens: auto;
        hyphens: auto;
        hyphenate-limit-chars: 12 4 4;
      }
      /* An em follows the browser's text size, so this is a phone with large text. */
      @media (max-width: 18em) {
        :root:lang(de) {
          hyphenate-limit-chars: 7 3 3;
        }
      }
      :root:lang(ja) {
        line-break: strict;
        word-break: auto-phrase;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171513;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Home Tidying Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
