import escapeHtml from "escape-html";
import { brandColors, darkBrandColors } from "../core/brandColors";
import type { Link, MailContent, MailItem, MailSection } from "./content";

const USER_TEXT = "white-space:pre-wrap;word-break:break-word";
const BUTTON =
  "display:inline-block;margin:0 0 16px;border-radius:8px;font-weight:600;text-decoration:none";

const LAYOUT_STYLES = {
  body: "margin:0;padding:24px 16px",
  table:
    "max-width:520px;margin:0 auto;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  brand: "padding:0 4px 16px;font-size:20px;font-weight:700",
  card: "padding:24px 24px 8px;border:1px solid;border-radius:12px",
  heading: "margin:0;font-size:20px;line-height:28px;word-break:break-word",
  caption: "margin:0;font-size:14px;line-height:20px;word-break:break-word",
  code: "margin:0 0 16px;padding:16px;border-radius:8px;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center",
  paragraph: `margin:0 0 16px;${USER_TEXT}`,
  section: "margin:0 0 16px",
  sectionHeading: "margin:0 0 8px;font-size:14px;line-height:20px;word-break:break-word",
  line: `margin:0;padding:8px 0;border-top:1px solid;${USER_TEXT}`,
  author: "margin:0 0 2px;font-size:13px;line-height:20px;word-break:break-word",
  message: `margin:0 0 12px;padding:8px 12px;border:1px solid;border-radius:12px;${USER_TEXT}`,
  button: `${BUTTON};padding:12px 20px`,
  secondaryButton: `${BUTTON};padding:11px 20px;border:1px solid`,
  footer: "padding:16px 4px;font-size:13px;line-height:20px",
  footerLink: "display:inline-block;padding:12px 16px 12px 0",
};
type StyleName = keyof typeof LAYOUT_STYLES;

function buildColorStyles(colors: typeof darkBrandColors): Partial<Record<StyleName, string[]>> {
  const quietText = [`color:${colors.quiet}`];
  const border = `border-color:${colors.line}`;
  return {
    body: [`background:${colors.page}`],
    table: [`color:${colors.text}`],
    brand: [`color:${colors.accent}`],
    card: [border, `background:${colors.card}`],
    caption: quietText,
    code: [`background:${colors.page}`],
    sectionHeading: quietText,
    line: [border],
    author: quietText,
    message: [border, `background:${colors.page}`],
    button: [`background:${colors.accent}`, `color:${colors.onAccent}`],
    secondaryButton: [border, `color:${colors.accent}`],
    footer: quietText,
    footerLink: quietText,
  };
}

const LIGHT_STYLES = buildColorStyles(brandColors);

// Some mail clients drop style sheets, so the light styles are inline and the dark ones override them.
const DARK_RULES = Object.entries(buildColorStyles(darkBrandColors))
  .map(([name, declarations]) => `.${name}{${declarations.join("!important;")}!important}`)
  .join("\n");

function renderStyle(name: StyleName): string {
  const declarations = [LAYOUT_STYLES[name], ...(LIGHT_STYLES[name] ?? [])];
  return `class="${name}" style="${declarations.join(";")}"`;
}

function renderText(tag: "h1" | "h2" | "p", styleName: StyleName, text?: string): string {
  return text ? `<${tag} dir="auto" ${renderStyle(styleName)}>${escapeHtml(text)}</${tag}>` : "";
}

function renderLink(styleName: StyleName, link?: Link): string {
  if (!link) return "";
  return `<a href="${escapeHtml(link.url)}" ${renderStyle(styleName)}>${escapeHtml(link.label)}</a>`;
}

function renderItem({ author, text }: MailItem): string {
  return renderText("p", "author", author) + renderText("p", author ? "message" : "line", text);
}

function renderSection({ heading, items, note }: MailSection): string {
  return `<div ${renderStyle("section")}>
${renderText("h2", "sectionHeading", heading)}
${items.map(renderItem).join("\n")}
${renderText("p", "caption", note)}
</div>`;
}

// `code` has a line of its own, so that quoted-printable wrapping cannot split its digits.
export function renderHtmlPart(content: MailContent): string {
  const { heading, caption, code, paragraphs = [], sections = [], footer } = content;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>@media (prefers-color-scheme:dark){
${DARK_RULES}
}</style>
</head>
<body ${renderStyle("body")}>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" ${renderStyle("table")}>
<tr><td ${renderStyle("brand")}>Trailmuster</td></tr>
<tr><td ${renderStyle("card")}>
<div ${renderStyle("section")}>${renderText("h1", "heading", heading)}${renderText("p", "caption", caption)}</div>
${code ? `<p ${renderStyle("code")}>\n${escapeHtml(code)}\n</p>` : ""}
${paragraphs.map(text => renderText("p", "paragraph", text)).join("\n")}
${sections.map(renderSection).join("\n")}
${renderLink("button", content.action)}
${renderLink("secondaryButton", content.secondaryAction)}
</td></tr>
<tr><td ${renderStyle("footer")}>${escapeHtml(footer)}<br>
${renderLink("footerLink", content.settingsLink)}${renderLink("footerLink", content.footerLink)}</td></tr>
</table>
</body>
</html>`;
}
