<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* NativeWind's rem is 14 on phones; the same here keeps both layouts alike. */
      html {
        font-size: 14px;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: 0 auto;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
