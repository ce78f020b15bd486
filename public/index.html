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
      /* Tailwind's reset would make these too faint. */
      ::placeholder,
      input:placeholder-shown,
      textarea:placeholder-shown {
        color: rgb(var(--muted)) !important;
      }
      /* The animations of components/ui/Motion.web.tsx. */
      @media (prefers-reduced-motion: no-preference) {
        .web-spring {
          transition: scale 250ms cubic-bezier(0.3, 2, 0.6, 1);
        }
        .web-spring:active {
          scale: 0.96;
        }
        .web-fill {
          transition: translate 300ms;
        }
        .web-pulse {
          animation: pulse 800ms alternate infinite;
        }
        .web-drop-in {
          animation: drop-in 200ms;
        }
      }
      @keyframes pulse {
        from {
          opacity: 0.3;
        }
        to {
          opacity: 0.6;
        }
      }
      @keyframes drop-in {
        from {
          translate: 0 -24px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
