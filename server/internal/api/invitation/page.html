<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="You’re invited to Yardlight" />
    <meta property="og:description" content="Take turns outside. Keep the street calm." />
    <title>You’re invited to Yardlight</title>
    <!-- The Content-Security-Policy holds the hash of this element’s exact text. -->
    <!-- prettier-ignore -->
    <style>{{.Style}}</style>
  </head>
  <body>
    <header>
      <span class="icon" aria-hidden="true">{{template "app-icon.svg"}}</span>
      <div>
        <strong>Yardlight</strong>
        <p class="caption">Take turns outside. Keep the street calm.</p>
      </div>
    </header>
    <main>
      <div aria-hidden="true">{{template "yard-scene.svg"}}</div>
      {{- if not .Code}}
      <h1>This link looks incomplete</h1>
      <p>
        Part of it may have been cut off. Ask the person who invited you to send it again, or to
        tell you the code.
      </p>
      {{- else}} {{- if eq .Kind "circle"}}
      <h1>A neighbor invited you to their circle</h1>
      <p>
        Yardlight shows when the dogs next door are out, so you can take turns before any barking
        starts. Neighbors only ever see a rough distance, never your address.
      </p>
      {{- else}}
      <h1>You’re invited to join a household</h1>
      <p>
        Yardlight shows everyone at home when your dogs are out, and helps you take turns with the
        dogs next door before any barking starts.
      </p>
      {{- end}}
      <div class="card">
        <span class="caption">Your {{.Kind}} code</span>
        <code translate="no">{{.Code}}</code>
      </div>
      <a href="yardlight://join/{{.Kind}}/{{.Code}}">Open in Yardlight</a>
      <p class="caption hint">
        No app yet? Install Yardlight on your phone, then come back here or type in the code. The
        app asks before you join.
      </p>
      {{- end}}
    </main>
  </body>
</html>
