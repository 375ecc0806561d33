<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="A four-band rotary modulation effect: four rotors, an amp and a room."
    />
    <meta name="theme-color" content="#131215" />
    <title>Gyrefold</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
  </head>
  <body>
    <noscript>Gyrefold needs JavaScript.</noscript>
    <script type="module" src="/web/browser.ts"></script>
  </body>
</html>
