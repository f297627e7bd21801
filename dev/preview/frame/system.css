/* What the phone itself draws over the app: bars, banners, the lock screen and
   its settings. */

.bars,
.locked,
.system-page {
  position: absolute;
  inset: 0;
}

.bars {
  display: grid;
  grid-template: var(--status-bar) / 1fr 120px 1fr;
  place-items: center;
  color: var(--text);
  pointer-events: none;

  .camera {
    width: 100%;
    height: calc(var(--status-bar) - 20px);
    border-radius: 17px;
    background: black;
  }

  .signals {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  &::after {
    content: '';
    position: absolute;
    bottom: 8px;
    width: 134px;
    height: min(5px, var(--home-bar));
    border-radius: 3px;
    background: currentColor;
  }
}

.notice {
  position: relative;
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  align-items: center;
  --tint: var(--card);
}

.banner {
  position: absolute;
  inset: var(--status-bar) 8px auto;
  translate: 0 -300px;
  filter: drop-shadow(0 6px 16px #00000040);
  pointer-events: none;
  animation: drop-in 6s;

  .locked ~ & {
    visibility: hidden;
  }
}

@keyframes drop-in {
  5%,
  95% {
    translate: 0 0;
  }
}

.locked {
  padding: calc(var(--status-bar) + 20px) 12px calc(var(--home-bar) + 12px);

  .lock-face {
    margin-bottom: auto;
  }

  .lock-face time {
    font-size: 84px;
    line-height: 96px;
  }
}

.system-page {
  display: grid;
  grid-template-columns: 260px;
  place-content: center;
  text-align: center;
  background: var(--scrim);
}

:is(.locked, .system-page) footer {
  display: flex;
  justify-content: center;
  gap: 10px;
  margin-top: 12px;

  button {
    min-width: 100px;
    height: 44px;
    padding-inline: 18px;
    border: 0;
    border-radius: 22px;
    font: inherit;
    font-size: 15px;
    font-weight: 600;
    color: var(--text);
    background: var(--inset);
    cursor: pointer;
  }
}
