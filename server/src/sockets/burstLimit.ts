// 4 kB a second is two thirds of a 50 kbit/s link, so an `ack` never waits long behind events.
const WINDOW_MS = 2000;
const WINDOW_BYTES = 8 * 1024;

/** Bounds the bytes of events, which are not compressed, that one socket is sent in a window. */
export class BurstLimit {
  private windowEndMs = 0;
  private remainingBytes = 0;

  /** Returns false, and counts nothing, if `frames` do not fit the window. */
  tryConsume(frames: Buffer[], nowMs: number): boolean {
    if (nowMs >= this.windowEndMs) {
      this.windowEndMs = nowMs + WINDOW_MS;
      this.remainingBytes = WINDOW_BYTES;
    }
    const byteCount = frames.reduce((sum, frame) => sum + frame.length, 0);
    if (byteCount > this.remainingBytes) return false;
    this.remainingBytes -= byteCount;
    return true;
  }
}
