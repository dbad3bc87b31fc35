html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#eee6df, #2b2825);
    color-scheme: light dark;
  }

  /* The body is the phone, and its transform keeps fixed layers such as dialogs inside it. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    transform: translateZ(0);
    box-shadow:
      0 0 0 10px #0c0c0d,
      0 0 0 11px #57504a,
      0 24px 64px 12px rgb(0 0 0 / 25%);
  }

  * {
    scrollbar-width: none;
  }
}
