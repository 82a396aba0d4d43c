.workbench {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#e6ebe3, #0c100e);
  color: light-dark(#22302a, #e7efe8);
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.workbench > * {
  height: min(844px, 100vh - 32px);
}
.workbench iframe {
  width: 390px;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 20%);
}
.workbench aside {
  width: 420px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.workbench section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: light-dark(#fff, #1f2823);
}
.workbench :is(h2, h3) {
  margin: 0 0 6px;
  color: light-dark(#566a5f, #a2b6a9);
  font-size: 12px;
}
.workbench h2 {
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.workbench :is(p, ul) {
  margin: 6px 0;
}
.workbench a {
  color: light-dark(#35694f, #8ccba6);
}
.workbench :is(button, input, select),
.workbench ::file-selector-button {
  margin: 2px 6px 2px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: light-dark(#e8f1e6, #26352c);
  color: inherit;
  font: inherit;
}
.workbench input[type='file'] {
  padding: 0;
  background: none;
}
.workbench button,
.workbench ::file-selector-button {
  color: light-dark(#35694f, #8ccba6);
  font-weight: 600;
  cursor: pointer;
}
.workbench button:disabled {
  opacity: 0.45;
  cursor: default;
}
@media (max-width: 899px) {
  .workbench iframe {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
  .workbench aside {
    display: none;
  }
}
