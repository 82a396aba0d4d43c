.inactive-tab {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 24px;
  font:
    15px system-ui,
    sans-serif;
  text-align: center;
  color-scheme: light dark;
  color: CanvasText;
}

.inactive-tab button {
  min-height: 44px;
  padding: 0 24px;
  border: 1px solid;
  border-radius: 22px;
  background: none;
  font: inherit;
  cursor: pointer;
}
