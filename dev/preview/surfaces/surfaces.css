/* The column of surfaces, and the lock screen, island and watch in it. */

.surfaces {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px;

  section {
    position: relative;

    &:not(.half) {
      grid-column: span 2;
    }

    &:has(.small) {
      grid-row: span 2;
    }
  }

  h2 {
    margin: 0 4px 6px;
  }

  .wallpaper {
    padding: 14px 10px 10px;
    border-radius: 28px;
  }
}

.cover {
  position: absolute;
  inset: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.wallpaper {
  display: flex;
  flex-direction: column;
  gap: 10px;
  background: #1d2c45 linear-gradient(165deg, #131c30, #2b4668 65%, #4d6f86);
}

.lock-face {
  display: flex;
  flex-wrap: wrap;
  gap: 0 14px;
  align-items: center;
  justify-content: center;
  color: white;

  > b,
  > time {
    width: 100%;
    text-align: center;
  }

  .rectangular {
    flex: none;
    max-width: 160px;
  }

  b {
    display: block;
  }

  time {
    font-size: 56px;
    font-weight: 600;
    line-height: 64px;
    letter-spacing: -1px;
  }

  .circular {
    display: grid;
    place-content: center;
    justify-self: end;
    width: 56px;
    height: 56px;
    border-radius: 50%;
    font-size: 15px;
    font-weight: 600;
    text-align: center;
    background: #ffffff29;
  }

  /* The lock screen draws its widgets in one colour. */
  :is(small, .headline .label, .headline .figure) {
    color: inherit;
  }
}

.island {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 37px;
  padding: 0 14px 0 8px;
  border-radius: 19px;
  background: black;
  color-scheme: dark;

  .figure {
    font-size: 15px;
  }
}

.tile.watch {
  display: grid;
  align-content: center;
  height: 97px;
  padding: 0 10px;
  border: 7px solid black;
  color-scheme: dark;
}
