.workbench {
  display: flex;
  height: 100%;
  background: #0c0c0d;
}

.workbench main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  min-width: 0;
  padding: 12px 20px 20px;
}

.workbench iframe {
  min-height: 0;
  border: 1px solid #3a3a3a;
  border-radius: 40px;
}

.workbench[data-frame='Desktop'] iframe {
  border-radius: 8px;
}

.workbench .panel {
  flex: 0 0 400px;
  border-left: 1px solid #2a2a2a;
}

.workbench[data-frame='Desktop'] .panel {
  flex-basis: 280px;
}

.panel {
  box-sizing: border-box;
  height: 100%;
  overflow-y: auto;
  padding: 0 20px;
  background: #141416;
  color: #b8bcc6;
  font:
    13px/1.45 Inter-Regular,
    sans-serif;
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 16px 0;
  border-bottom: 1px solid #2a2a2a;
}

.panel h2,
.panel strong {
  margin: 0;
  color: #fff;
  font:
    13px Inter-SemiBold,
    sans-serif;
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.panel [role='alert'] {
  flex-basis: 100%;
  color: #ff8585;
}

.panel label,
.panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel input {
  flex: 1;
  min-width: 0;
}

.workbench button,
.panel :is(button, select, input),
.drawer-toggle {
  padding: 6px 10px;
  border: 1px solid #3a3a3a;
  border-radius: 8px;
  background: #26262a;
  color: #fff;
  font:
    13px Inter-Medium,
    sans-serif;
}

.workbench button,
.panel button {
  cursor: pointer;
}

.workbench button[aria-pressed='true'] {
  border-color: #81b0ff;
  color: #81b0ff;
}

.panel button:disabled {
  opacity: 0.5;
}

.drawer {
  position: fixed;
  inset: 0;
  z-index: 10000;
  padding-top: 36px;
  background: #141416;
}

.drawer-toggle {
  position: fixed;
  top: 6px;
  left: 50%;
  z-index: 10001;
  translate: -50%;
}

.banner {
  position: fixed;
  top: 8px;
  right: 12px;
  left: 12px;
  z-index: 10002;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #f1f3f7;
  box-shadow: 0 8px 24px rgb(0 0 0 / 40%);
  color: #14181f;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
  text-align: left;
  overflow-wrap: anywhere;
}

.banner strong {
  display: block;
  font:
    14px Inter-SemiBold,
    sans-serif;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #111;
}
