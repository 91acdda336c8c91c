dialog.system-dialog {
  --accent: light-dark(#007a45, #34d399);
  --muted: light-dark(#414942, #c0c9c0);
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(328px, 100vw - 32px);
  margin: auto;
  padding: 24px 12px 12px;
  border: 0;
  border-radius: 28px;
  outline: 0;
  background: light-dark(#f4f7f2, #262b28);
  color: light-dark(#181d19, #e0e4de);
  font-size: 14px;
  line-height: 1.5;
}
.system-dialog::backdrop {
  background: #00000080;
}
.system-dialog h2 {
  margin: 0 12px 12px;
  font-size: 22px;
  font-weight: 400;
  line-height: 1.4;
}
.system-dialog p {
  margin: 0 12px;
  color: var(--muted);
  white-space: pre-line;
}
.system-dialog button {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system-dialog button:disabled {
  opacity: 0.38;
}
.system-dialog footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  margin-top: 12px;
}
.system-dialog footer button {
  padding: 0 14px;
  color: var(--accent);
  font-weight: 600;
}
.system-dialog footer button[data-destructive='true'] {
  color: light-dark(#ba1a1a, #ffb4ab);
}
.system-dialog input {
  display: block;
  margin: 16px auto 0;
  padding: 8px 16px;
  border: 2px solid var(--accent);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 40px;
}
.system-dialog input::-webkit-calendar-picker-indicator {
  display: none;
}
.month-calendar {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  text-align: center;
}
.month-calendar nav {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 44px 44px;
  align-items: center;
  padding-left: 12px;
  text-align: left;
}
.month-calendar nav button {
  font-size: 24px;
}
.month-calendar abbr {
  padding: 8px 0;
  color: var(--muted);
}
.month-calendar button[aria-pressed='true'] {
  background: var(--accent);
  color: light-dark(#fff, #04271a);
}
