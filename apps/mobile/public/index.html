<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <meta name="apple-mobile-web-app-title" content="Clinic Photos" />
    <title>Clinic Photo Records</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      #not-started {
        max-width: 30rem;
        margin: auto;
        padding: 2rem;
        font:
          17px/1.4 system-ui,
          sans-serif;
        animation: unseen 8s;
      }
      @keyframes unseen {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Clinic Photo Records needs JavaScript.</noscript>
    <div id="root">
      <p id="not-started">
        Clinic Photo Records has not started yet. If this stays, tell whoever runs the server: the app needs a host name
        of its own, and does not work under a path of another site.
      </p>
    </div>
  </body>
</html>
