<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Linelight</title>
    <link rel="icon" href="data:," />
    <!-- styles -->
  </head>
  <body>
    <video id="keep-awake" muted playsinline aria-hidden="true"></video>

    <main id="join">
      <form id="join-form" class="card" novalidate>
        <div class="brand"><!-- logo -->Linelight</div>
        <h1>Show the timer on this screen</h1>
        <label for="code">Four-digit code on the phone</label>
        <input
          id="code"
          inputmode="numeric"
          autocomplete="off"
          aria-describedby="code-error" />
        <p id="code-error" role="alert"></p>
        <button id="connect" class="primary">Connect</button>
        <p>No account. Nothing leaves this network.</p>
      </form>
    </main>

    <main id="live" hidden>
      <button id="sound-prompt">Click to turn on sound and full screen</button>
      <div id="lost" role="alert" hidden>
        <p id="lost-reason"></p>
        <button id="reconnect" class="primary">Reconnect</button>
        <button id="change-code">Enter a new code</button>
      </div>
      <div id="display" data-testid="display-screen">
        <div id="timer"></div>
        <div id="badges">
          <div id="remotes" class="badge" hidden></div>
          <div id="badge" role="status">
            <svg id="badge-icon" class="icon" viewBox="0 0 24 24">
              <path
                d="M2 9a15 15 0 0 1 20 0M6 14a9 9 0 0 1 12 0M12 19v.1" /></svg
            ><span id="badge-label" data-testid="connection-badge"></span>
          </div>
        </div>
        <div
          id="dialog"
          role="dialog"
          aria-labelledby="dialog-title"
          aria-describedby="dialog-message"
          hidden>
          <div class="card">
            <h1 id="dialog-title"></h1>
            <p id="dialog-message"></p>
            <div id="dialog-choices"></div>
            <button id="dialog-cancel">Cancel</button>
          </div>
        </div>
      </div>
      <div id="toolbar">
        <div class="row">
          <p id="source"></p>
          <p id="keys" class="command">
            Start or Next: Space, Page Down · Pause: Page Up · Stop: S ·
            Emergency stop: B
          </p>
          <button id="sound">Sound: beep</button>
          <button id="full-screen">Full screen</button>
          <button id="role"></button>
        </div>
        <div class="row">
          <button
            id="main"
            class="command primary"
            aria-describedby="main-caption">
            <span id="main-label"></span><small id="main-caption"></small>
          </button>
          <button id="pause" class="command">Pause</button>
          <button id="stop" class="command">Stop</button>
          <button id="more" class="command">More</button>
          <button id="emergency">Emergency stop</button>
        </div>
      </div>
      <div id="announcement" aria-live="assertive"></div>
    </main>

    <div id="toast" class="card" role="alert"></div>
    <!-- script -->
  </body>
</html>
