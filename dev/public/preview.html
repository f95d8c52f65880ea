<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Doba preview</title>
    <style>
      html {
        height: 100%;
        background: gray;
      }
      body {
        display: flex;
        flex-direction: column;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
        min-height: 0;
      }
      #notifications p {
        display: flex;
        align-items: center;
        flex-wrap: wrap;
        gap: 4px 8px;
        margin: 0;
        padding: 4px 12px;
        background: black;
        color: white;
        font: 12px sans-serif;
      }
      #notifications span {
        flex: 1 1 78%;
      }
    </style>
  </head>
  <body>
    <aside id="notifications" aria-label="Posted notifications"></aside>
    <div id="root"></div>
    <!-- expo-sqlite runs in a web worker, which Metro serves only from a lazy bundle. -->
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
