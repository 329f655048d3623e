<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nightjar</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      .notification {
        position: fixed;
        z-index: 10000;
        top: 8px;
        left: 8px;
        right: 8px;
        padding: 12px 16px;
        border: 0;
        border-radius: 20px;
        background: #3a3a3c;
        color: white;
        font:
          14px/20px system-ui,
          sans-serif;
        text-align: left;
        white-space: pre-line;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
