import escapeHtml from "escape-html";
import type { FastifyReply } from "fastify";
import { match, P } from "ts-pattern";
import { brandColors, darkBrandColors } from "../core/brandColors";

/** A string is a paragraph. Every field is plain text, which the layout escapes. */
type PageBlock =
  | string
  | { heading: string }
  | { items: string[] }
  | { linkLabel: string; url: string }
  /** A button that POSTs an empty form to the page's own URL. */
  | { submitLabel: string };

export interface Page {
  title: string;
  blocks: PageBlock[];
}

export const NOT_FOUND_PAGE: Page = {
  title: "Page not found",
  blocks: ["Check the address, or go to your trips.", { linkLabel: "Open Trailmuster", url: "/" }],
};

/** A page with a layout of its own. The caller escapes what it puts in the HTML fields. */
export interface HtmlDocument {
  title: string;
  /** It can use `brandColors` as CSS variables. */
  styleSheet: string;
  headHtml?: string;
  bodyHtml: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

function renderColorVariables(colors: Record<string, string>): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color}`);
  return `:root { ${declarations.join("; ")} }`;
}

// The heading's size is limited by the window, so that large text does not break its words.
const BASE_STYLE_SHEET = `
${renderColorVariables(brandColors)}
@media (prefers-color-scheme: dark) { ${renderColorVariables(darkBrandColors)} }
h1 { font-size: clamp(1rem, 10.5vw, 1.75rem); line-height: 1.25; letter-spacing: -0.02em }`;

const STYLE_SHEET = `
body { max-width: 42.5rem; margin: 0 auto; padding: 16px 3vw; background: var(--page); color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
a { display: inline-block; padding: 10px 0; color: var(--accent); font-weight: 600 }
header a { margin: 0 4px 8px; font-size: 1.25rem; font-weight: 700; text-decoration: none }
main { padding: 24px min(24px, 4vw); border: 1px solid var(--line); border-radius: 12px; background: var(--card) }
h1 { margin: 0 0 12px }
h2 { margin: 28px 0 8px; font-size: clamp(1rem, 8vw, 1.25rem) }
p, ul { margin: 8px 0 }
ul { padding-left: 1em }
li { margin: 6px 0 }
button { min-height: 48px; margin-top: 12px; padding: 4px 16px; border: 0; border-radius: 8px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 600; cursor: pointer }`;

function renderBlock(block: PageBlock): string {
  return match(block)
    .with(P.string, text => `<p>${escapeHtml(text)}</p>`)
    .with({ heading: P.string }, ({ heading }) => `<h2>${escapeHtml(heading)}</h2>`)
    .with(
      { items: P.array() },
      ({ items }) => `<ul>${items.map(item => `<li>${escapeHtml(item)}</li>`).join("")}</ul>`,
    )
    .with(
      { url: P.string },
      ({ linkLabel, url }) =>
        `<div><a href="${escapeHtml(url)}">${escapeHtml(linkLabel)}</a></div>`,
    )
    .with(
      { submitLabel: P.string },
      ({ submitLabel }) => `<form method="post"><button>${escapeHtml(submitLabel)}</button></form>`,
    )
    .exhaustive();
}

function renderDocument({ title, styleSheet, headHtml = "", bodyHtml }: HtmlDocument): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Trailmuster</title>
${headHtml}
<style>${BASE_STYLE_SHEET}${styleSheet}</style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}

/** Sends a server-rendered page, which needs neither scripts nor a session. */
export function sendDocument(reply: FastifyReply, document: HtmlDocument): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .header("content-security-policy", CONTENT_SECURITY_POLICY)
    .send(renderDocument(document));
}

/** `sendDocument` in the standard layout. */
export function sendPage(reply: FastifyReply, { title, blocks }: Page): FastifyReply {
  const bodyHtml = `<header><a href="/">Trailmuster</a></header>
<main>
<h1>${escapeHtml(title)}</h1>
${blocks.map(renderBlock).join("\n")}
</main>`;
  return sendDocument(reply, { title, styleSheet: STYLE_SHEET, bodyHtml });
}
