/* A browser has no system bars, so the device page draws them and reports their insets. */
:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
}

@media (max-height: 700px) {
  :root {
    --status-bar-height: 24px;
    --home-bar-height: 16px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
[style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

html::before,
html::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

html::before {
  content: '9:41';
  top: 0;
  left: 32px;
  color: #fff;
  font: 600 14px / var(--status-bar-height) sans-serif;
}

html::after {
  content: '';
  bottom: 6px;
  left: 33%;
  width: 34%;
  height: 4px;
  border-radius: 2px;
  background: #fff;
}

/* Phones draw no scroll bar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
