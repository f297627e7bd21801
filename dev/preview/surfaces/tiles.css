/* The tiles that a countdown is drawn on, and their contents. */

[data-tone='sage'] {
  --ink: var(--sage);
  --tint: var(--sageTint);
}

[data-tone='amber'] {
  --ink: var(--amber);
  --tint: var(--amberTint);
}

[data-tone='red'] {
  --ink: var(--red);
  --tint: var(--redTint);
}

.tile {
  box-sizing: border-box;
  margin: 0;
  padding: 14px 16px;
  border-radius: 22px;
  color: var(--text);
  background: var(--tint, var(--page));
  overflow-wrap: anywhere;
}

.widget {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  height: 170px;
  box-shadow: inset 0 0 0 1px var(--border);

  &.large {
    height: 356px;
  }

  &.large[data-tone] {
    grid-template-rows: 132px 1fr;
  }

  &.small dl {
    display: none;
  }

  &.small .figure {
    font-size: 27px;
  }
}

.nothing {
  place-self: center;
  text-align: center;
}

.figure {
  font-size: 20px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 1.15;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.figure,
.headline .label {
  color: var(--ink);
}

.mode-badge {
  display: grid;
  flex: none;
  place-content: center;
  width: 20px;
  height: 20px;
  border: 1.5px solid;
  border-radius: 50%;
}

.trip-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  row-gap: 4px;
  align-content: space-between;
  align-items: center;

  .destination {
    display: flex;
    grid-column: span 2;
    align-items: center;
    gap: 8px;
  }

  .figure {
    font-size: 38px;
  }

  dl {
    display: grid;
    grid-template-columns: auto auto;
    gap: 2px 8px;
    margin: 0;
  }

  dt {
    color: var(--secondary);
  }

  dd {
    margin: 0;
    font-weight: 600;
    text-align: right;
  }

  small {
    grid-column: span 2;
  }
}

.trip-list > div {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 14px;
}
