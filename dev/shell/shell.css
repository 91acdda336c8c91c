.shell {
  --page: light-dark(#f5ebd9, #1f1814);
  --card: light-dark(#fffdf9, #2b231d);
  --line: light-dark(#ebe1ce, #3d332b);
  --text: light-dark(#1f1814, #f5ebd9);
  --muted: light-dark(#6b5f52, #b5a898);
  --brand: light-dark(#007a45, #34d399);

  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 56px;
  place-content: safe center;
  align-items: center;
  padding: 16px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;

  aside {
    display: grid;
    gap: 18px;
    width: 360px;
  }

  header {
    display: flex;
    gap: 14px;
    align-items: center;
  }

  img {
    width: 52px;
    border-radius: 13px;
    box-shadow: 0 1px 4px #0003;
  }

  h1 {
    margin: 0;
    font-size: 24px;
    line-height: 1.2;
  }

  h2 {
    margin: 0 0 6px 16px;
    color: var(--muted);
    font-size: 13px;
  }

  small,
  .notice {
    color: var(--muted);
    font-size: 12.5px;
  }
}

.phone {
  padding: 10px;
  border-radius: 48px;
  background: #0c0c0d;
  box-shadow:
    0 0 0 2px #4b4b50,
    0 24px 60px #0004;

  iframe {
    display: block;
    border: 0;
    clip-path: inset(0 round 38px);
    background: var(--page);
  }
}

.card {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

.row {
  display: flex;
  box-sizing: border-box;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 44px;
  margin: 0;
  padding: 8px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;

  & + & {
    border-top: 1px solid var(--line);
  }

  &:not(p):hover {
    background: var(--line);
    cursor: pointer;
  }

  input {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, #fff 8px, #0000 9px) left / 22px no-repeat var(--muted);
    transition: background 0.15s;
  }

  input:checked {
    background-color: var(--brand);
    background-position: right;
  }
}

.row-text {
  display: grid;
  flex: 1;
}

.row-action {
  color: var(--brand);
  font-weight: 600;
}

.code {
  font:
    600 22px/1.3 ui-monospace,
    monospace;
  letter-spacing: 3px;
}
