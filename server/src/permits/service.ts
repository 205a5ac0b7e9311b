import { createNotFoundError } from "@trailmuster/contract/errors";
import type { LotterySchedule } from "@trailmuster/contract/lottery";
import { findPermitIdInText } from "@trailmuster/contract/permitId";
import {
  getSearchTerms,
  MAX_SEARCH_RESULTS,
  sortSearchResults,
} from "@trailmuster/contract/permitSearch";
import type {
  Permit,
  PermitDetail,
  PermitSearchQuery,
  PermitSearchResult,
} from "@trailmuster/contract/permits";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { toPermitDetail } from "./models";
import { createUnavailableError, refetchExpiredResource } from "./refetch";
import { findPermitRow, findPermits, findSearchMatches } from "./repository";
import {
  getCatalogueResource,
  getContentResource,
  getFeedResource,
  getPhotosResource,
} from "./resources";

// Covers all provider calls of one request, and ends before the app's 10 s timeout.
const PROVIDER_DEADLINE_MS = 8000;

const NOT_FOUND_MESSAGE = "That permit couldn't be found.";

async function requireSavedPermit(executor: Executor, id: string): Promise<Permit> {
  const [permit] = await findPermits(executor, [id]);
  if (!permit) throw createNotFoundError(NOT_FOUND_MESSAGE);
  return permit;
}

/** Only the catalogue is consulted, so that unknown ids cannot exhaust the provider's rate limit. */
async function ensurePermitSaved(
  context: AppContext,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  if (await findPermitRow(context.db, id)) return;
  const isCatalogueFresh = await refetchExpiredResource(
    context,
    getCatalogueResource(context),
    signal,
  );
  if (!isCatalogueFresh) throw createUnavailableError();
  await requireSavedPermit(context.db, id);
}

/** Calls the provider if the permit is not saved, and so must run outside transactions. */
export async function requirePermit(context: AppContext, id: string): Promise<void> {
  if (await findPermitRow(context.db, id)) return;
  const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
  await ensurePermitSaved(context, id, signal);
  await refetchExpiredResource(context, getFeedResource(context), signal);
}

async function findMatchingPermits(
  executor: Executor,
  { q, state }: PermitSearchQuery,
): Promise<Permit[]> {
  const id = findPermitIdInText(q);
  const row = id ? await findPermitRow(executor, id) : undefined;
  if (row) return findPermits(executor, [row.id]);

  const matches = await findSearchMatches(executor, getSearchTerms(q));
  // Misspellings are corrected only to the closest word, and only if nothing matches as typed.
  const bestScore = Math.max(...matches.map(match => match.score));
  const ids = matches.filter(match => match.score === bestScore).map(match => match.id);
  const permits = await findPermits(executor, ids);
  return permits.filter(permit => !state || permit.state === state);
}

export async function searchPermits(
  context: AppContext,
  query: PermitSearchQuery,
): Promise<PermitSearchResult> {
  const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
  const catalogue = getCatalogueResource(context);
  const isFresh =
    (await refetchExpiredResource(context, catalogue, signal)) &&
    (await refetchExpiredResource(context, getFeedResource(context), signal));
  const fetchedAt = await catalogue.findFetchedAt();
  if (!fetchedAt) throw createUnavailableError();

  const permits = await findMatchingPermits(context.db, query);
  const sorted = sortSearchResults(permits, getSearchTerms(query.q), context.clock.now());
  return { items: sorted.slice(0, MAX_SEARCH_RESULTS), fetchedAt, stale: !isFresh };
}

export async function getPermitDetail(context: AppContext, id: string): Promise<PermitDetail> {
  const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
  await ensurePermitSaved(context, id, signal);
  const isFresh = await refetchExpiredResource(context, getContentResource(context, id), signal);
  if (isFresh) {
    // A failure of these does not make the detail stale. The next view requests them again.
    const extras = [getPhotosResource(context, id), getCatalogueResource(context)];
    await Promise.all(extras.map(resource => refetchExpiredResource(context, resource, signal)));
  }
  const row = await findPermitRow(context.db, id);
  if (!row) throw createNotFoundError(NOT_FOUND_MESSAGE);
  return toPermitDetail(await requireSavedPermit(context.db, id), row, !isFresh);
}

export async function getLotterySchedule(
  context: AppContext,
  id: string,
): Promise<LotterySchedule> {
  const signal = AbortSignal.timeout(PROVIDER_DEADLINE_MS);
  await ensurePermitSaved(context, id, signal);
  const isFresh = await refetchExpiredResource(context, getFeedResource(context), signal);
  const { windows, windowsFetchedAt } = await requireSavedPermit(context.db, id);
  if (!windows || !windowsFetchedAt) throw createUnavailableError();
  return { windows, fetchedAt: windowsFetchedAt, stale: !isFresh };
}
