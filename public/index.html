<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: #101a2e;
                color-scheme: dark;
            }
            #root {
                display: flex;
            }
            :lang(ko) {
                word-break: keep-all;
            }
            :focus-visible {
                outline: 2px solid #ffd166;
                outline-offset: -2px;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
        <script>
            // The browser loads its locale data on first use: let that overlap the download.
            setTimeout(() => new Intl.DateTimeFormat());
        </script>
    </body>
</html>
