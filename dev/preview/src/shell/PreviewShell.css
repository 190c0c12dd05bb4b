.preview-shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 28px;
  background: var(--backdrop);
  color: var(--text);
  font:
    14px/20px Inter_400Regular,
    system-ui;
}

.preview-shell iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 8px solid light-dark(#24160e, #3a2e24);
  border-radius: 32px;
  box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
}

.preview-shell aside {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100vh - 20px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: var(--surface);
}

.preview-shell h1 {
  margin: 0;
  font:
    22px/28px Fraunces_600SemiBold_Italic,
    serif;
}

.preview-shell h2 {
  margin: 18px 0 4px;
  color: var(--text-secondary);
  font:
    11px/16px JetBrainsMono_500Medium,
    monospace;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.preview-shell button,
.preview-shell label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  padding: 6px 0;
  cursor: pointer;
}

.preview-shell button {
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-size: 12px;
  text-align: left;
}

.preview-shell button span {
  flex: 1;
}

.preview-shell code {
  color: var(--text);
  font:
    13px/20px JetBrainsMono_700Bold,
    monospace;
  overflow-wrap: anywhere;
}

.preview-shell [role='status'] code {
  font-size: 24px;
  line-height: 30px;
  letter-spacing: 3px;
}

.preview-shell small {
  display: block;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
}

.preview-shell input {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat var(--border);
  cursor: pointer;
  transition: background 150ms;
}

.preview-shell input:checked {
  background-color: var(--accent);
  background-position: right;
}
