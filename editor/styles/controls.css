button,
input:not([type='radio']),
select,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
  font:
    400 16px/1.4 Inter,
    sans-serif;
}

textarea {
  resize: vertical;
}

input:not([type='radio']):is(:user-invalid, [aria-invalid='true']) {
  border-color: var(--danger);
  box-shadow: inset 0 0 0 1px var(--danger);
}

button {
  padding-inline: 16px;
  border-color: var(--line);
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}

button:enabled:hover {
  border-color: var(--primary);
}

button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}

button.tinted {
  border-color: var(--tint);
  background: var(--tint);
  color: var(--primary);
}

button.plain {
  border-color: transparent;
  color: var(--primary);
}

button.destructive {
  color: var(--danger);
}

button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--tint);
  box-shadow: inset 0 0 0 1px var(--primary);
}

button.template {
  max-width: 100%;
  padding: 4px 12px;
  text-align: left;
  overflow-wrap: anywhere;
}

button.template small {
  display: block;
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}

label,
legend {
  font-size: 14px;
  font-weight: 600;
}

label {
  display: grid;
  gap: 8px;
}

legend {
  padding: 0 0 8px;
}

fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

.problem {
  margin-top: 4px;
  color: var(--danger);
  font-size: 14px;
}

.notice {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--primary);
  font-size: 14px;
  overflow-wrap: anywhere;
}

.notice.warning {
  background: var(--warningTint);
  color: var(--warning);
}

.notice.danger {
  background: var(--dangerTint);
  color: var(--danger);
}

.dot {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
}

dialog {
  width: 540px;
  max-height: 94vh;
  margin-top: 3vh;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  row-gap: 16px;
}

/* Each part takes a whole row, except that the duration shares one with the buttons. */
dialog form > :not(.duration, .duration + *) {
  grid-column: 1 / -1;
}

.duration,
.duration + * {
  position: sticky;
  bottom: -24px;
  margin-block: -12px;
  padding-block: 12px;
  background: var(--card);
}

.duration strong {
  font-size: 20px;
}
