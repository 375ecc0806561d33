<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Gyrefold</title>
  </head>
  <body>
    <script type="module" src="/web/browser.ts"></script>
  </body>
</html>
