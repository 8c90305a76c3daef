<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#E4FBF8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111111" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A sheet's frame is only `hidden`, which a browser can scroll and a member cannot scroll back. */
      [aria-modal='true'] > div,
      [aria-modal='true'] > div > div {
        /* biome-ignore lint/complexity/noImportantStyles: the library sets it inline */
        overflow: clip !important;
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-glides] {
          transition:
            top 160ms,
            transform 240ms cubic-bezier(0.3, 1.15, 0.5, 1);
        }
        [data-pops] {
          animation: pop 300ms cubic-bezier(0.3, 1.9, 0.5, 1);
        }
        [data-pulses] {
          animation: pulse 800ms ease-in-out infinite alternate;
        }
      }
      @keyframes pop {
        from {
          transform: scale(0.5);
        }
      }
      @keyframes pulse {
        to {
          opacity: 0.45;
        }
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #111111;
        }
      }
      /* The app's mark, until the app has loaded and replaced it. */
      #splash {
        width: 96px;
        margin: auto;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="fr">Cette application a besoin de JavaScript.</span></noscript>
    <div id="root">
      <svg id="splash" viewBox="0 0 1024 1024" aria-hidden="true">
        <linearGradient id="ground" x2="1" y2="0.36">
          <stop stop-color="#D4FF9C" />
          <stop offset="1" stop-color="#9EF9FE" />
        </linearGradient>
        <circle cx="512" cy="512" r="512" fill="url(#ground)" />
        <path d="M360 360h304v304M664 360 360 664" fill="none" stroke="#003239" stroke-width="76" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
    </div>
  </body>
</html>
