:root {
  color-scheme: light dark;
  --page: light-dark(#f8fafc, #0b1220);
  --card: light-dark(#ffffff, #162033);
  --line: light-dark(#e2e8f0, #2a374d);
  --outline: light-dark(#8190a5, #6b7c96);
  --text: light-dark(#0f172a, #f1f5f9);
  --quiet: light-dark(#56657a, #a3b1c6);
  --accent: light-dark(#2563eb, #7db0ff);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h3 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
main {
  display: grid;
  gap: 0 24px;
  grid-template-columns: minmax(0, 1fr);
}
@media (width >= 768px) {
  main {
    grid-template-columns: minmax(0, 1fr) 320px;
  }
}
h1 {
  font-size: 1.75rem;
  letter-spacing: -0.5px;
}
h2 {
  margin: 24px 0 8px;
  color: var(--quiet);
  font-size: 0.875rem;
}
h3 {
  justify-content: space-between;
  font-size: 1rem;
}
p,
label,
:is(summary, .row) span {
  color: var(--quiet);
  font-size: 0.875rem;
}
.card,
.list {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
.card {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
}
.list > * + * {
  border-top: 1px solid var(--line);
}
summary,
.row {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
}
summary {
  cursor: pointer;
  outline-offset: -2px;
}
summary:hover {
  background: var(--page);
}
iframe {
  display: block;
  width: 100%;
  height: 420px;
  border: 0;
  border-top: 1px solid var(--line);
}
pre {
  padding: 0 16px 16px;
  font: inherit;
  white-space: pre-wrap;
}
.empty {
  padding: 32px 16px;
  text-align: center;
}
button,
select {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  font: inherit;
  font-size: 1rem;
}
select {
  margin-top: 4px;
  border: 1px solid var(--outline);
  background: var(--card);
  color: var(--text);
}
button {
  border: 0;
  background: var(--accent);
  color: var(--card);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
.outlined {
  border: 1px solid var(--outline);
  background: none;
  color: var(--accent);
}
.badge,
.notice {
  padding: 4px 8px;
  border-radius: 8px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 8px 12px;
  font-size: 0.875rem;
}
.green,
.notice {
  background: light-dark(#dcfce7, #12382a);
  color: light-dark(#166534, #86efac);
}
.red {
  background: light-dark(#fee2e2, #471d24);
  color: light-dark(#b91c1c, #fca5a5);
}
.blue {
  background: light-dark(#dbeafe, #1b3461);
  color: light-dark(#1d4ed8, #a9cbff);
}
