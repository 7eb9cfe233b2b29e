<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>みちくさ Michikusa</title>
  </head>
  <body>
    <main id="app"></main>
    <aside id="dev-panel" lang="en" aria-label="Dev panel"></aside>
  </body>
</html>
