import { ApiError, errorBodySchema } from "@trailmuster/contract/errors";
import {
  API_MARKER_HEADER,
  APP_VERSION_HEADER,
  TRIP_STAMP_HEADER,
} from "@trailmuster/contract/http";
import axios, { type AxiosInstance, type AxiosResponse } from "axios";
import type * as z from "zod";
import type { Clock } from "@/core/device";
import { systemClock } from "../device/clock";
import { addProgressTimeout } from "./progressTimeout";
import { parseResponseBody } from "./responseBody";
import type { ProgressListeners } from "./stallTimer";

/** No reply in our contract arrived. A proxy's or a captive portal's page is one of these too. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

export interface HttpRequest<Body> extends ProgressListeners {
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  /** Validates the response's body. */
  schema?: z.ZodType<Body>;
  responseType?: "json" | "text" | "arraybuffer";
  signal?: AbortSignal;
}

/** Makes one attempt. `tripStamp` is 0 unless the request changed a trip. */
export type Transport = <Body>(
  request: HttpRequest<Body>,
) => Promise<{ body: Body; tripStamp: number }>;

/** True for a 4xx response in our contract. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}

/** Returns null if `error` says that the record does not exist, and rethrows it otherwise. */
export function catchNotFound(error: unknown): null {
  if (error instanceof ApiError && error.code === "not_found") return null;
  throw error;
}

export function createHttpClient(apiUrl: string, clock: Clock = systemClock): AxiosInstance {
  const adapter = addProgressTimeout(axios.getAdapter(axios.defaults.adapter), clock);
  return axios.create({ baseURL: apiUrl, adapter, validateStatus: null });
}

function buildApiError({ status, headers, data }: AxiosResponse<unknown>): ApiError {
  // With a `responseType` other than "json", axios leaves an error's JSON unparsed too.
  const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
  const body = isBinary ? new TextDecoder().decode(data) : data;
  const { code, message } = errorBodySchema.parse(
    typeof body === "string" ? JSON.parse(body) : body,
  );
  return new ApiError(status, code, message, Number(headers["retry-after"]) || undefined);
}

interface TransportOptions {
  appVersion: string;
  token?: string;
  reportError(error: unknown): void;
}

export function createTransport(
  http: AxiosInstance,
  { appVersion, token, reportError }: TransportOptions,
): Transport {
  return async <Body>({ schema, headers, ...config }: HttpRequest<Body>) => {
    try {
      const response = await http.request<Body>({
        ...config,
        headers: {
          // Otherwise axios labels a bodiless POST as a form, which the server refuses.
          ...(config.data === undefined && { "content-type": false }),
          ...(token && { authorization: `Bearer ${token}` }),
          [APP_VERSION_HEADER]: appVersion,
          ...headers,
        },
      });
      if (!response.headers[API_MARKER_HEADER]) throw new Error(`No ${API_MARKER_HEADER} header`);
      if (response.status >= 400) throw buildApiError(response);
      return {
        body: schema ? parseResponseBody(schema, response.data, reportError) : response.data,
        tripStamp: Number(response.headers[TRIP_STAMP_HEADER] ?? 0),
      };
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new NetworkError("The request failed", { cause });
    }
  };
}
