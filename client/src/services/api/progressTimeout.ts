import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import type { AxiosAdapter } from "axios";
import type { Clock } from "@/core/device";
import { startStallTimer } from "./stallTimer";

/**
 * Aborts a request after REQUEST_TIMEOUT_MS without progress. Axios's own `timeout` covers the
 * whole transfer on Android and in browsers.
 */
export function addProgressTimeout(adapter: AxiosAdapter, clock: Clock): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const stallTimer = startStallTimer(clock, config, REQUEST_TIMEOUT_MS, abortRequest);
    config.signal?.addEventListener?.("abort", abortRequest);
    try {
      return await adapter({ ...config, ...stallTimer.listeners, signal: controller.signal });
    } finally {
      stallTimer.stop();
      config.signal?.removeEventListener?.("abort", abortRequest);
    }
  };
}
