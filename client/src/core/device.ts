// The device facilities that the sync layer is handed.

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface KeyValueStorage {
  /** How much the saved trips may take together. */
  tripBudgetBytes: number;
  /** For a platform on which a large trip would not fit otherwise. A character holds one byte. */
  compression?: {
    compress(text: string): Promise<string>;
    decompress(compressed: string): Promise<string>;
  };
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Reports each key that another browser tab writes or removes. A phone has one process. */
  subscribe?(listener: (key: string) => void): Unsubscribe;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Socket {
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code: number }) => void): void;
  send(text: string): void;
  close(): void;
}
