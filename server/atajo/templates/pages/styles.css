:root {
  color-scheme: light dark;
  --background: #f5f7f3;
  --surface: #ffffff;
  --surface-muted: #ebefe8;
  --border: #dce2d9;
  --text: #101a15;
  --text-secondary: #56645c;
  --primary: #0b5d43;
  --on-primary: #ffffff;
  --hero: #0b3b2c;
  --danger: #b8281e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a100d;
    --surface: #141c18;
    --surface-muted: #1e2923;
    --border: #2a3730;
    --text: #eef4ef;
    --text-secondary: #9baba1;
    --primary: #c9f26b;
    --on-primary: #101a15;
    --hero: #123528;
    --danger: #ff9088;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 36rem;
  margin: 0 auto;
  padding: clamp(16px, 20vw - 80px, 96px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif;
  overflow-wrap: break-word;
}
a {
  color: var(--primary);
}
.hero {
  padding: 24px;
  border-radius: 28px;
  background: var(--hero);
  color: #ffffff;
}
.hero p {
  margin: 12px 0 0;
  color: #b4cdc1;
}
.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 700;
}
.brand svg {
  width: 44px;
}
h1 {
  margin: 48px 0 0;
  font-size: clamp(1.6rem, 8vw, 2.25rem);
  line-height: 1.2;
  hyphens: auto;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
}
.card {
  margin-top: 12px;
  padding: 4px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
label {
  display: block;
  margin: 16px 0 6px;
  font-weight: 600;
}
input,
select,
textarea,
button {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}
textarea {
  display: block;
  resize: vertical;
}
button {
  margin-top: 20px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.danger {
  background: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[aria-invalid] {
  box-shadow: inset 0 0 0 1.5px var(--danger);
  outline-color: var(--danger);
  outline-offset: -2px;
}
.secondary-action {
  display: block;
  margin-top: 8px;
  padding: 10px 0;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.help {
  margin: 16px 0 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.error {
  margin: 8px 0 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  justify-content: center;
  margin-top: 16px;
  font-size: 0.875rem;
}
footer a {
  padding: 12px 0;
  color: var(--text-secondary);
}
