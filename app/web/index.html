<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hemline</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
