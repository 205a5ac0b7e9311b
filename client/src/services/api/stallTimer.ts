import { SECOND_MS } from "@trailmuster/contract/durations";
import type { AxiosProgressEvent, AxiosRequestConfig } from "axios";
import type { Clock } from "@/core/device";

// Upload progress counts the bytes that the system has buffered, and nothing reports when they
// leave. So they are allowed the time that the slowest usable link needs for them.
const SEND_BUFFER_BYTES = 1024 * 1024;
const MIN_UPLOAD_BYTES_PER_SECOND = 4000;

export type ProgressListeners = Pick<AxiosRequestConfig, "onUploadProgress" | "onDownloadProgress">;

interface StallTimer {
  /** They replace the request's own listeners, and call them. */
  listeners: ProgressListeners;
  stop(): void;
}

function estimateDrainMs(uploadedBytes: number): number {
  return (Math.min(uploadedBytes, SEND_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
}

/** Calls `onStall`, at most once, when `request` has made no progress for `timeoutMs`. */
export function startStallTimer(
  clock: Clock,
  request: ProgressListeners,
  timeoutMs: number,
  onStall: () => void,
): StallTimer {
  let cancelTimer: (() => void) | undefined = clock.setTimer(handleStall, timeoutMs);

  function stopTimer(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  function handleStall(): void {
    stopTimer();
    onStall();
  }

  function restartTimer(extraMs: number): void {
    // Axios throttles progress events, so one can follow the end of the request.
    if (!cancelTimer) return;
    cancelTimer();
    cancelTimer = clock.setTimer(handleStall, timeoutMs + extraMs);
  }

  return {
    stop: stopTimer,
    listeners: {
      onUploadProgress(event: AxiosProgressEvent) {
        restartTimer(estimateDrainMs(event.loaded));
        request.onUploadProgress?.(event);
      },
      onDownloadProgress(event: AxiosProgressEvent) {
        restartTimer(0);
        request.onDownloadProgress?.(event);
      },
    },
  };
}
