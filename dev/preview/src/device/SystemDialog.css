.system-dialog {
  width: 272px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  font:
    14px/19px Inter_400Regular,
    system-ui;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog section {
  display: grid;
  gap: 6px;
  padding: 20px 16px;
  white-space: pre-line;
}

.system-dialog h2,
.system-dialog button {
  margin: 0;
  font:
    16px/21px Inter_600SemiBold,
    system-ui;
}

.system-dialog input {
  margin-top: 6px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 16px;
}

.system-dialog footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 1px;
  padding-top: 1px;
  background: var(--border);
}

.system-dialog button {
  flex: 1 0 auto;
  min-width: 49%;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  outline-offset: -6px;
  background: var(--surface);
  color: var(--text);
  cursor: pointer;
}

.system-dialog button[type='submit'] {
  color: var(--accent);
}

.system-dialog button[data-destructive='true'] {
  color: var(--danger);
}
