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
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  max-width: 36rem;
  margin: 0 auto;
  padding: 16px 16px 8px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif;
  overflow-wrap: break-word;
}
a {
  color: var(--primary);
}
main {
  display: flex;
  flex-direction: column;
  flex-grow: 1;
}
.hero {
  display: flex;
  flex-direction: column;
  padding: 24px;
  border-radius: 28px;
  background: var(--hero);
  color: #ffffff;
}
/* A notice has no card, so its panel fills a phone's screen. */
.hero:only-child {
  flex-grow: 1;
}
.hero:only-child p {
  margin-bottom: auto;
  padding-bottom: 32px;
}
.hero p {
  margin: 12px 0 0;
  color: #b4cdc1;
}
.brand {
  display: flex;
  margin-bottom: auto;
  padding-bottom: 32px;
  gap: 12px;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 700;
}
.brand svg {
  width: 44px;
}
.icon {
  width: 72px;
  margin-bottom: 20px;
  padding: 18px;
  border-radius: 20px;
  background: #285344;
  fill: none;
  stroke: #c9f26b;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  margin: 0;
  font-size: clamp(1.6rem, 8vw, 2.25rem);
  line-height: 1.2;
  text-wrap: balance;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
}
h2 + p {
  margin-top: 0;
}
.card {
  margin-top: 12px;
  padding: 4px 20px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
label,
legend {
  display: block;
  padding: 16px 0 6px;
  font-weight: 600;
}
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}
fieldset label {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 0;
  font-weight: 400;
}
input[type='radio'] {
  flex: none;
  width: 20px;
  min-height: 20px;
  margin: 0;
  accent-color: var(--primary);
}
input,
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
  margin-top: 8px;
  font-size: 0.875rem;
}
footer a {
  padding: 12px 0;
  color: var(--text-secondary);
}
@media (min-width: 40rem) {
  body {
    justify-content: center;
  }
  main {
    flex-grow: 0;
  }
}
