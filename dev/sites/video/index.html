<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample video</title>
    <style>
      body {
        display: grid;
        grid-template-rows: 1fr auto;
        height: 100vh;
        margin: 0;
        overflow: hidden;
        background: #23332f;
        color: #f3eee8;
        font:
          16px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        align-self: center;
        padding: 24px;
      }
      svg {
        height: 36vh;
        fill: none;
        stroke: currentColor;
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
        transform-origin: top;
      }
      h1 {
        margin: 24px 0 8px;
        font:
          30px/1.2 Georgia,
          serif;
      }
      p {
        margin: 0;
        color: #c5d1cb;
      }
      #played {
        height: 6px;
        background: #e9c98f;
        transform-origin: left;
        animation: play 6s linear;
      }
      @media (prefers-reduced-motion: no-preference) {
        svg {
          animation: sway 1.5s ease-in-out infinite alternate;
        }
      }
      @keyframes sway {
        from {
          rotate: -4deg;
        }
        to {
          rotate: 4deg;
        }
      }
      @keyframes play {
        from {
          scale: 0 1;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <svg viewBox="-90 0 180 220" aria-hidden="true">
        <path d="M-9,14 a9,9 0 1 1 13,8 Q0,25,0,34 M-24,46 L0,34 L24,46" />
        <path
          fill="#b98a55"
          d="M-20,44 L-54,58 L-78,160 L-56,166 L-42,104 L-50,214 H50 L42,104 L56,166 L78,160 L54,58 L20,44 L0,92 Z"
        />
        <path d="M-20,44 L-32,70 L0,108 L32,70 L20,44 M0,92 V214 M-44,136 H44" />
      </svg>
      <h1>A coat for every weather</h1>
      <p>This sample plays where a sponsor’s video would.</p>
    </main>
    <div id="played"></div>
    <script>
      document.getElementById('played').addEventListener('animationend', () => {
        if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage('completed');
        else window.parent.postMessage('completed', '*');
      });
    </script>
  </body>
</html>
