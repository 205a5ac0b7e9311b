/** The server's half of a push vendor. The app is handed the other half, `register`. */
export interface PushGateway {
  /** `path` is the screen that a tap opens, such as `/app/trips/ID/chat`. */
  send(userId: string, title: string, body: string, path?: string): Promise<void>;
}
