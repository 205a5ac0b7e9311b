export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Kept the same across retries, so that receivers can discard a duplicate. */
  messageId?: string;
  /** Marks bulk mail. Sent as RFC 8058 one-click unsubscribe headers. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Closes pooled connections, which would keep the process alive. */
  close?(): void;
}
