<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Goldcrest</title>
    <link rel="icon" href="../../src/assets/logo.svg" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.js"></script>
  </body>
</html>
