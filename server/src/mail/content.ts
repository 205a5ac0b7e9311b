export interface Link {
  label: string;
  url: string;
}

export interface MailItem {
  /** Makes the item a chat message. */
  author?: string;
  text: string;
}

/** A section without items is left out. */
export interface MailSection {
  heading?: string;
  items: MailItem[];
  note?: string;
}

/** Every field is plain text, which the layout escapes. */
export interface MailContent {
  heading: string;
  caption?: string;
  /** A one-time code, shown large under the heading. */
  code?: string;
  paragraphs?: string[];
  sections?: MailSection[];
  action?: Link;
  secondaryAction?: Link;
  /** Why the reader received the mail. */
  footer: string;
  settingsLink?: Link;
  footerLink?: Link;
}
