// The device facilities that the sync layer is handed.

import type { TripFile } from "@trailmuster/contract/files";

export type Unsubscribe = () => void;

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves in a later task, so that a pending render can be painted first. */
  waitForNextTask(): Promise<void>;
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

export type StoredFile = Pick<TripFile, "id" | "name" | "type">;

/** Holds the copies of trips' files. */
export interface FileStore {
  listIds(): Promise<string[]>;
  /** An interrupted write leaves no copy. */
  write(file: StoredFile, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to undefined if there is no copy. */
  getUri(file: StoredFile): Promise<string | undefined>;
  remove(fileId: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** In bytes, or 0 if the picker does not report it. */
  size: number;
  readBytes(): Promise<ArrayBuffer>;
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
