import { SECOND_MS } from "@trailmuster/contract/durations";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import type { AxiosAdapter } from "axios";
import type { Clock } from "@/core/device";

// Upload progress counts the bytes that the system has buffered, and nothing reports when they
// leave. So they are allowed the time that the slowest usable link needs for them.
const SEND_BUFFER_BYTES = 1024 * 1024;
const MIN_UPLOAD_BYTES_PER_SECOND = 4000;

function estimateDrainMs(uploadedBytes: number): number {
  return (Math.min(uploadedBytes, SEND_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
}

/**
 * Aborts a request after REQUEST_TIMEOUT_MS without progress. Axios's own `timeout` covers the
 * whole transfer on Android and in browsers.
 */
export function addProgressTimeout(adapter: AxiosAdapter, clock: Clock): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let cancelTimeout: (() => void) | undefined = clock.setTimer(abortRequest, REQUEST_TIMEOUT_MS);

    function restartTimeout(extraMs: number): void {
      // Axios throttles progress events, so one can follow the end of the request.
      if (!cancelTimeout) return;
      cancelTimeout();
      cancelTimeout = clock.setTimer(abortRequest, REQUEST_TIMEOUT_MS + extraMs);
    }

    config.signal?.addEventListener?.("abort", abortRequest);
    try {
      return await adapter({
        ...config,
        signal: controller.signal,
        onUploadProgress(event) {
          restartTimeout(estimateDrainMs(event.loaded));
          config.onUploadProgress?.(event);
        },
        onDownloadProgress(event) {
          restartTimeout(0);
          config.onDownloadProgress?.(event);
        },
      });
    } finally {
      cancelTimeout();
      cancelTimeout = undefined;
      config.signal?.removeEventListener?.("abort", abortRequest);
    }
  };
}
