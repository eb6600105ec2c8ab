<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sinwan inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Sinwan inbox</h1>
      <p>Mail and texts sent in development arrive here, and go no further.</p>
    </header>
    <p id="stopped" role="alert" hidden>
      The inbox has stopped. Start it with <code>npm run dev</code>.
    </p>
    <main aria-live="polite"></main>
    <p id="empty">
      Nothing yet. Enter any e-mail address or phone number in the app, and its code appears here.
    </p>
    <template>
      <article>
        <div class="envelope"><span class="kind"></span><bdi class="to"></bdi><time></time></div>
        <h2 dir="auto"></h2>
        <p class="text" dir="auto"></p>
      </article>
    </template>
  </body>
</html>
