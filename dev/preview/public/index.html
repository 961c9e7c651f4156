<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saldora</title>
    <link rel="icon" href="data:," />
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
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      body:has(.phone-frame) {
        background: #8b909a;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100%);
        margin: auto;
        border: 0;
        border-radius: 20px;
        box-shadow: 0 12px 48px #0005;
      }
      .date-dialog {
        padding: 20px;
        border: 0;
        border-radius: 16px;
        color-scheme: light dark;
        font: 16px system-ui;
      }
      .date-dialog::backdrop {
        background: #0007;
      }
      .date-dialog :is(form, label) {
        display: grid;
        gap: 12px;
      }
      .date-dialog :is(input, button) {
        min-height: 44px;
        font: inherit;
      }
      .pdf-pages {
        flex: 1 1 0;
        overflow-y: auto;
      }
      .pdf-pages canvas {
        display: block;
        width: 100%;
        margin-bottom: 10px;
      }
    </style>
    <script>
      // Its warnings repeat errors that it also throws, or concern unused storage.
      sqlite3ApiConfig = { warn() {} };
    </script>
    <script src="/vendor/sqlite3.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
