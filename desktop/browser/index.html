<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Overlink</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <main id="root"></main>
    <div
      id="announcements"
      role="log"
      aria-live="assertive"
      aria-label="Announcements"></div>
    <script src="app.js"></script>
  </body>
</html>
