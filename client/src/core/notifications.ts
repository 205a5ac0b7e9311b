/** `unsupported` is a browser without the Notification API. */
export type NotificationPermissionStatus = "granted" | "denied" | "undetermined" | "unsupported";

export interface LocalNotification {
  /** Scheduling an `id` again replaces its pending request. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Android lets the user silence each channel. */
  channelId: "permit-alerts" | "trip-news";
}

/** The operating system's or the browser's notifications. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `atMs` must be in the future. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  listPendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes pending and displayed notifications. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener(listener: (path: string) => void): () => void;
}
