import type { Mail } from "../gateways/mailer";
import type { MailContent } from "./content";
import { renderHtmlPart } from "./htmlPart";
import { renderTextPart } from "./textPart";

export function renderMail(content: MailContent): Required<Pick<Mail, "text" | "html">> {
  const sections = content.sections?.filter(section => section.items.length > 0);
  const filledContent = { ...content, sections };
  return { text: renderTextPart(filledContent), html: renderHtmlPart(filledContent) };
}
