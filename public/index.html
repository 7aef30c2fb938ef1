<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Kannwas</title>
    <meta
      name="description"
      content="Sag, was du kannst, und finde Jobs in deiner Nähe. Ohne Lebenslauf, ohne Anschreiben."
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Shows until the scripts have run and the first screen covers it. */
        background: url(/splash.png) center / 72px no-repeat;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Kannwas braucht JavaScript. Bitte schalte es in deinem Browser ein.</p>
      <p lang="en">Kannwas needs JavaScript. Please turn it on in your browser.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
