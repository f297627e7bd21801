/* The control panel. */

.panel {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--page);

  header {
    padding: 14px 16px 12px;
    color: var(--secondary);
  }

  h1 {
    margin: 0 0 2px;
    font-size: 17px;
    font-weight: 600;
    color: var(--text);
  }

  details {
    padding-inline: 16px;
    border-top: 1px solid var(--border);

    > .controls {
      padding-bottom: 12px;
    }

    &[open] > summary::after {
      rotate: 45deg;
    }
  }

  summary {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 36px;
    cursor: pointer;

    &::after {
      content: '';
      padding: 2.5px;
      border: solid var(--secondary);
      border-width: 0 1.5px 1.5px 0;
      rotate: -45deg;
    }
  }

  .status {
    margin-left: auto;
    color: var(--secondary);
  }

  .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    width: 100%;
  }

  .field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    min-height: 28px;
  }

  button,
  .button,
  select,
  input {
    box-sizing: border-box;
    height: 30px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 8px;
    font: inherit;
    color: inherit;
    background: var(--page);
  }

  select,
  input {
    width: 160px;
  }

  [type='checkbox'] {
    width: 18px;
    margin: 0;
    accent-color: var(--action);
  }

  [type='file'] {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    pointer-events: none;
  }

  button,
  .button {
    position: relative;
    flex: auto;
    font-weight: 500;
    line-height: 28px;
    text-align: center;
    background: var(--inset);
    cursor: pointer;

    &:hover {
      border-color: var(--faint);
    }

    &:active,
    &:disabled {
      opacity: 0.5;
    }

    &:disabled {
      cursor: default;
    }

    &:has(:focus-visible) {
      outline: auto;
    }
  }

  .danger,
  [role='alert'] {
    color: var(--red);
  }

  p,
  ul {
    width: 100%;
    margin: 0;
    padding: 0;
  }

  ul:empty {
    display: none;
  }

  li {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 10px;
    padding-block: 3px;
  }

  time {
    font-weight: 600;
  }
}
