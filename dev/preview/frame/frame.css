/* The phone. In a phone-sized window the screen fills it; otherwise it is fixed
   at the left, in a bezel. */

:root {
  --screen-height: 100dvh;
  --screen-gap: calc((100dvh - var(--screen-height)) / 2);
  --status-bar: 54px;
  --home-bar: 34px;
}

.screen {
  position: relative;
  height: var(--screen-height);
  /* Keeps sheets, dialogs and anything else fixed inside the screen. */
  contain: strict;
}

#app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;

  &[inert] {
    visibility: hidden;
  }

  * {
    font-family: inherit !important;
  }

  /* A browser scrolls a hidden overflow to follow focus, which would drag the
     map's sheet off its stops for good. A phone only clips. */
  [style*='bottom: 0px; overflow: hidden'] {
    overflow: clip !important;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that the app
   measures them on. They count from the window's edges. */
body > [style*='safe-area-inset'] {
  padding-top: calc(var(--screen-gap) + var(--status-bar)) !important;
  padding-bottom: calc(var(--screen-gap) + var(--home-bar)) !important;
}

/* A small phone has a home button. */
@media (width < 500px) and (height < 700px) {
  :root {
    --status-bar: 20px;
    --home-bar: 0px;
  }
}

@media (width >= 500px) {
  :root {
    --screen-height: min(844px, 100dvh - 48px);
  }

  .screen {
    flex: none;
    width: 390px;
    margin: var(--screen-gap) auto;
    border-radius: 48px;
    box-shadow:
      0 0 0 9px #111113,
      0 0 0 11px #6c6c72;
  }
}

@media (width >= 820px) {
  .screen {
    position: sticky;
    top: var(--screen-gap);
    margin-inline: 11px;
  }
}
