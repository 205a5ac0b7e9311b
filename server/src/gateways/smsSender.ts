/** An SMS vendor. When one is handed in, it delivers the sign-in codes of the users it knows. */
export interface SmsSender {
  /** An account has no verified phone number, so the implementation supplies it. */
  findPhoneNumber(email: string): Promise<string | undefined>;
  send(phoneNumber: string, text: string): Promise<void>;
}
