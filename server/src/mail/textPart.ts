import type { Link, MailContent, MailItem, MailSection } from "./content";

function formatLink(link?: Link): string | undefined {
  return link && `${link.label}: ${link.url}`;
}

/** Every line of `text` is prefixed, so that a user's text cannot pass for the mail's own. */
function formatItem({ author, text }: MailItem): string {
  if (author) return `${author}:\n${text.replace(/^/gm, "> ")}`;
  return `- ${text.replace(/\s+/g, " ")}`;
}

function formatSection({ heading, items, note }: MailSection): string {
  return [heading, ...items.map(formatItem), note].filter(Boolean).join("\n");
}

export function renderTextPart(content: MailContent): string {
  const { heading, caption, code, paragraphs = [], sections = [], footer } = content;
  return [
    heading,
    caption,
    code,
    ...paragraphs,
    ...sections.map(formatSection),
    ...[content.action, content.secondaryAction].map(formatLink),
    footer,
    ...[content.settingsLink, content.footerLink].map(formatLink),
  ]
    .filter(Boolean)
    .join("\n\n");
}
