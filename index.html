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
    <link rel="preload" href="/assets/fonts/Barlow-Regular.woff2" as="font" crossorigin />
    <link rel="preload" href="/assets/fonts/Barlow-Medium.woff2" as="font" crossorigin />
    <link rel="preload" href="/assets/fonts/Barlow-SemiBold.woff2" as="font" crossorigin />
  </head>
  <body>
    <noscript>Gyrefold needs JavaScript.</noscript>
    <script type="module" src="/web/browser.ts"></script>
  </body>
</html>
