import escapeHtml from "escape-html";
import { brandColors as colors } from "../core/brandColors";
import type { Mail } from "../gateways/mailer";

interface Link {
  label: string;
  url: string;
}

/** Every field is plain text, which the layout escapes. */
interface MailContent {
  heading: string;
  /** A one-time code, shown large under the heading. */
  code?: string;
  paragraphs: string[];
  action?: Link;
  secondaryAction?: Link;
  /** Why the reader received the mail. */
  footer: string;
  footerLink?: Link;
}

// Mail clients drop style sheets, so every style is inline.
const styles = {
  body: `margin:0;padding:24px 16px;background:${colors.page}`,
  table: `max-width:520px;margin:0 auto;color:${colors.text};font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`,
  brand: `padding:0 4px 16px;color:${colors.accent};font-size:20px;font-weight:700`,
  card: `padding:24px 24px 8px;border:1px solid ${colors.line};border-radius:12px;background:${colors.card}`,
  heading: "margin:0 0 16px;font-size:20px;line-height:28px",
  code: `margin:0 0 16px;padding:16px;border-radius:8px;background:${colors.page};font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center`,
  paragraph: "margin:0 0 16px;white-space:pre-wrap;word-break:break-word",
  button: `display:inline-block;margin:0 0 16px;padding:12px 20px;border-radius:8px;background:${colors.accent};color:${colors.onAccent};font-weight:600;text-decoration:none`,
  secondaryButton: `display:inline-block;margin:0 0 16px;padding:11px 20px;border:1px solid ${colors.line};border-radius:8px;color:${colors.accent};font-weight:600;text-decoration:none`,
  footer: `padding:16px 4px;color:${colors.quiet};font-size:13px;line-height:20px`,
  footerLink: `color:${colors.quiet}`,
};

function renderLink(link: Link | undefined, style: string): string {
  if (!link) return "";
  return `<a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a>`;
}

// `code` has a line of its own, so that quoted-printable wrapping cannot split its digits.
function renderHtml({
  heading,
  code,
  paragraphs,
  action,
  secondaryAction,
  footer,
  footerLink,
}: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="${styles.body}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${styles.table}">
<tr><td style="${styles.brand}">Trailmuster</td></tr>
<tr><td style="${styles.card}">
<h1 style="${styles.heading}">${escapeHtml(heading)}</h1>
${code ? `<p style="${styles.code}">\n${escapeHtml(code)}\n</p>` : ""}
${paragraphs.map(text => `<p style="${styles.paragraph}">${escapeHtml(text)}</p>`).join("\n")}
${renderLink(action, styles.button)}
${renderLink(secondaryAction, styles.secondaryButton)}
</td></tr>
<tr><td style="${styles.footer}">${escapeHtml(footer)} ${renderLink(footerLink, styles.footerLink)}</td></tr>
</table>
</body>
</html>`;
}

function renderText({
  heading,
  code,
  paragraphs,
  action,
  secondaryAction,
  footer,
  footerLink,
}: MailContent): string {
  const formatLink = (link?: Link): string | undefined => link && `${link.label}: ${link.url}`;
  return [
    heading,
    code,
    ...paragraphs,
    formatLink(action),
    formatLink(secondaryAction),
    footer,
    formatLink(footerLink),
  ]
    .filter(Boolean)
    .join("\n\n");
}

export function renderMail(content: MailContent): Required<Pick<Mail, "text" | "html">> {
  return { text: renderText(content), html: renderHtml(content) };
}
