<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Win the permit, gather the crew, and know who has the stove." />
    <title>Trailmuster</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: light-dark(#f8fafc, #0b1220); }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <noscript>Trailmuster needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
