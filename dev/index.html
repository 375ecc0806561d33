<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Gyrefold (development)</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <script type="module" src="/dev/main.tsx"></script>
  </body>
</html>
