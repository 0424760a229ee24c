<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Device adapters</title>
  </head>
  <body style="margin: 0">
    <main></main>
    <script type="module" src="./page.js"></script>
  </body>
</html>
