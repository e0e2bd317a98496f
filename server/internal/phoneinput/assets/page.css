:root {
  --canvas: #14110e;
  --raised: #1e1a16;
  --panel: #2a251f;
  --text: #ece6d6;
  --text-muted: #b3ab9a;
  --text-subtle: #918978;
  --text-on-inverse: #1a1612;
  --accent-text: #ff6b76;
  --good: #86c08a;
  --warning: #e6a23d;
  --hairline: rgb(236 230 214 / 12%);
  --outline: rgb(236 230 214 / 28%);
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 32rem;
  margin: 0 auto;
  padding: 0 20px 24px;
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.4 'Inter Tight',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: 16px 0;
  border-bottom: 1px solid var(--hairline);
  font-size: 1.125rem;
  font-weight: 500;
  letter-spacing: -0.02em;
}

h1 {
  margin: 20px 0 16px;
  font-size: 1.625rem;
  font-weight: 500;
  line-height: 1.15;
  letter-spacing: -0.03em;
}

p {
  color: var(--text-muted);
}

.label {
  color: var(--text-muted);
  font:
    500 0.75rem/1.3 'IBM Plex Mono',
    ui-monospace,
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

#connection {
  margin-left: auto;
}

#connection span::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--warning);
}

#connection [data-connection='connected']::before {
  background: var(--good);
}

.field-heading,
.actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

textarea {
  display: block;
  width: 100%;
  min-height: 5rem;
  max-height: 10rem;
  field-sizing: content;
  margin: 8px 0 12px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--raised);
  color: inherit;
  caret-color: var(--accent-text);
  font: inherit;
  font-size: 1.125rem;
  resize: none;
}

textarea::placeholder {
  color: var(--text-subtle);
}

textarea:focus {
  outline: 2px solid var(--text);
  outline-offset: -1px;
}

textarea[aria-invalid='true'] {
  border-color: var(--accent-text);
  outline-color: var(--accent-text);
}

#hint {
  font-size: 0.875rem;
  text-wrap: balance;
}

[data-hint='sent'] {
  color: var(--good);
}

[data-hint='reconnecting'],
[data-hint='unconfirmed'] {
  color: var(--warning);
}

[data-hint='tooLong'] {
  color: var(--accent-text);
}

button {
  flex: none;
  align-self: start;
  min-width: 104px;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 4px;
  background: var(--text);
  color: var(--text-on-inverse);
  font: inherit;
  font-weight: 500;
}

button:active {
  background: var(--text-muted);
}

button:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

button:disabled {
  background: var(--panel);
  color: var(--text-muted);
}

section {
  padding-top: 20vh;
  text-align: center;
  text-wrap: balance;
}

section h1 {
  margin: 12px 0 8px;
}

section svg {
  width: 56px;
  height: 56px;
  padding: 15px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
}
