import { type LotterySchedule, lotteryScheduleSchema } from "@trailmuster/contract/lottery";
import {
  type PermitDetail,
  type PermitSearchQuery,
  type PermitSearchResult,
  permitDetailSchema,
  permitSearchResultSchema,
} from "@trailmuster/contract/permits";
import type { ApiClient } from "./client";

export interface PermitRequestOptions {
  signal?: AbortSignal;
  retry?: boolean;
}

export function searchPermits(
  api: ApiClient,
  query: PermitSearchQuery,
  options?: PermitRequestOptions,
): Promise<PermitSearchResult> {
  return api.request({
    url: "/permits",
    params: query,
    schema: permitSearchResultSchema,
    ...options,
  });
}

export function fetchPermit(
  api: ApiClient,
  permitId: string,
  options?: PermitRequestOptions,
): Promise<PermitDetail> {
  const url = `/permits/${encodeURIComponent(permitId)}`;
  return api.request({ url, schema: permitDetailSchema, ...options });
}

export function fetchLotterySchedule(
  api: ApiClient,
  permitId: string,
  options?: PermitRequestOptions,
): Promise<LotterySchedule> {
  const url = `/permits/${encodeURIComponent(permitId)}/lottery`;
  return api.request({ url, schema: lotteryScheduleSchema, ...options });
}
