import escapeHtml from "escape-html";
import type { HtmlDocument } from "../web/page";
import type { PageContent } from "./content";

const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0 }
body { background: var(--card); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
main { display: grid; gap: 16px; max-width: 37.5rem; margin: 0 auto; padding: 20px }
h1 { margin-top: 4px }
h2, small { color: var(--quiet); font-size: 0.8125rem }
h2, strong { font-weight: 600 }
p { white-space: pre-line }
section { break-inside: avoid }
.status { display: grid; gap: 8px; padding: 16px; border: 1px solid var(--tint); border-radius: 12px; background: var(--tint) }
.status strong { color: var(--onTint); font-size: 0.875rem }
.status h2 { margin-top: -6px; color: var(--text); font-size: 1.25rem; line-height: 1.3 }
.waiting { --tint: #FEF3C7; --onTint: #92400E }
.overdue { --tint: #FEE2E2; --onTint: #B91C1C }
.out { --tint: #DCFCE7; --onTint: #166534 }
@media (prefers-color-scheme: dark) {
  .waiting { --tint: #3F2F10; --onTint: #FCD34D }
  .overdue { --tint: #471D24; --onTint: #FCA5A5 }
  .out { --tint: #12382A; --onTint: #86EFAC }
}
@media print {
  :root { color-scheme: light; --card: white; --text: black; --quiet: #444 }
  main { max-width: none }
  .status { --tint: white; --onTint: black; border-color: black }
}`;

function renderParagraphs(lines: string[]): string {
  return lines.map(line => `<p>${escapeHtml(line)}</p>`).join("\n");
}

export function buildSafetyPage(content: PageContent): HtmlDocument {
  const { tripName, generatedAtText, status } = content;
  const sections = content.sections.map(
    ({ heading, lines }) =>
      `<section><h2>${escapeHtml(heading)}</h2>\n${renderParagraphs(lines)}</section>`,
  );
  return {
    title: tripName,
    styleSheet: STYLE_SHEET,
    headHtml: '<meta name="robots" content="noindex, nofollow">',
    bodyHtml: `<main>
<header><small>Trailmuster trip sheet · as of ${escapeHtml(generatedAtText)}</small>
<h1>${escapeHtml(tripName)}</h1></header>
<section class="status ${status.tone}"><strong>${escapeHtml(status.overline)}</strong>
<h2>${escapeHtml(status.title)}</h2>
${renderParagraphs(status.lines)}</section>
${sections.join("\n")}
</main>`,
  };
}
