/** The server's half of a push vendor. The app is handed the other half, `register`. */
export interface PushGateway {
  send(userId: string, title: string, body: string, permitId?: string): Promise<void>;
}
