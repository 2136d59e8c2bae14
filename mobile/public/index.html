<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>Gaugelark needs JavaScript to measure your connection.</noscript>
    <div id="root"></div>
  </body>
</html>
