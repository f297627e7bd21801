/* The page around the phone, and the type that its parts share. */

body {
  margin: 0;
  font:
    13px / 18px 'Inter Variable',
    sans-serif;
  background: light-dark(#eeeef3, #101012);
}

.preview {
  color: var(--text);
}

.beside {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 24px;
  padding: 24px 12px;

  > * {
    box-sizing: border-box;
    width: 366px;
    max-width: 100%;
  }
}

@media (width >= 820px) {
  .preview {
    display: flex;
    align-items: start;
    justify-content: center;
    gap: 16px;
  }
}

@media (820px <= width < 1230px) {
  .beside {
    width: 366px;
  }
}

b {
  font-size: 15px;
  font-weight: 600;
}

small {
  display: block;
  font-size: 12px;
  color: var(--secondary);
}

.label {
  font-size: 11px;
  font-weight: 600;
  line-height: 16px;
  letter-spacing: 0.4px;
  text-transform: uppercase;
  color: var(--secondary);
}

.grow {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
