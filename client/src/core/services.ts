/** The app's half of a push vendor. The server is handed the other half, `send`. */
export interface PushGateway {
  /** Returns the installation's token, or null if it cannot receive pushes. */
  register(): Promise<string | null>;
}

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** The web app's origin, used in invite links. */
  publicUrl: string;
  pushGateway?: PushGateway;
}
