html > body {
  --status-bar-height: 24px;
  height: calc(100% - var(--status-bar-height));
  margin-top: var(--status-bar-height);
  /* Makes the body the containing block of the app's modals, so they start below the bar. */
  transform: translate(0);
}

/*
 * On a phone, a covered screen or tab keeps its layout and is not drawn. In a browser, React
 * Navigation collapses the screen, so that a list renders all its rows, and keeps drawing the tab.
 */
#root [aria-hidden='true'][style*='display: none'],
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

#preview-shell {
  position: fixed;
  inset: calc(-1 * var(--status-bar-height)) 0 auto;
  z-index: 100000;
  color: #f5f5f4;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}

#preview-shell label {
  display: flex;
  align-items: center;
  gap: 4px;
}

#preview-shell button {
  min-height: 24px;
  padding: 0 12px;
  border: 0;
  border-radius: 6px;
  background: #44403c;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#preview-shell button:disabled {
  opacity: 0.5;
  cursor: default;
}

#preview-shell .status-bar {
  display: flex;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding-left: 8px;
  background: #1c1917;
}

#preview-shell .status-bar button {
  background: none;
}

#preview-shell .panel {
  position: absolute;
  right: 0;
  z-index: 1;
  display: grid;
  gap: 10px;
  width: 280px;
  max-height: 70vh;
  padding: 12px;
  overflow: auto;
  border-radius: 0 0 0 12px;
  background: #1c1917;
}

#preview-shell .banners {
  position: absolute;
  right: 0;
  width: min(100%, 400px);
}

#preview-shell .banner {
  display: flex;
  margin: 6px;
  border-radius: 12px;
  background: #44403c;
}

#preview-shell .banner button:first-child {
  display: grid;
  flex: 1;
  gap: 2px;
  margin: 10px 0;
  text-align: left;
}

#preview-shell dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 640px;
  border: 0;
  border-radius: 12px;
  background: #1c1917;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#preview-shell dialog > * {
  margin: 0;
}

#preview-shell dialog footer {
  display: flex;
  flex: none;
  justify-content: end;
  gap: 8px;
  height: 36px;
}

/* React Native Web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}
