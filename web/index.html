<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#233E55" />
    <title>Moving Inventory</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Moving Inventory needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
