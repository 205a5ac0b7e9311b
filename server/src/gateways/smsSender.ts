/** An SMS vendor. When one is handed in, it delivers the sign-in codes of the users it knows. */
export interface SmsSender {
  /** The app collects no phone numbers, so the implementation supplies them. */
  findPhoneNumber(email: string): Promise<string | undefined>;
  send(phoneNumber: string, text: string): Promise<void>;
}
