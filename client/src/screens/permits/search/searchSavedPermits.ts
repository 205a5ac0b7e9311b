import { findPermitIdInText } from "@trailmuster/contract/permitId";
import {
  buildSearchText,
  getSearchTerms,
  hasWordPrefix,
  sortSearchResults,
} from "@trailmuster/contract/permitSearch";
import type { Permit, PermitSearchQuery } from "@trailmuster/contract/permits";

// If nothing matches as typed, only this many letters of each term count, which forgives most typos.
const FALLBACK_PREFIX_LENGTH = 4;

/** The device's counterpart of `GET /permits`, for when the server has not answered. */
export function searchSavedPermits(
  savedPermits: ReadonlyMap<string, Permit>,
  { q, state }: PermitSearchQuery,
  nowMs: number,
): Permit[] {
  const identifiedPermit = savedPermits.get(findPermitIdInText(q) ?? "");
  if (identifiedPermit) return [identifiedPermit];

  const candidates = [...savedPermits.values()]
    .filter(permit => !state || permit.state === state)
    .map(permit => ({ permit, searchText: buildSearchText(permit) }));
  function findMatches(terms: string[]): Permit[] {
    const matches = candidates
      .filter(({ searchText }) => terms.every(term => hasWordPrefix(searchText, term)))
      .map(({ permit }) => permit);
    return sortSearchResults(matches, terms, nowMs);
  }

  const terms = getSearchTerms(q);
  const exactMatches = findMatches(terms);
  if (exactMatches.length > 0) return exactMatches;
  return findMatches(terms.map(term => term.slice(0, FALLBACK_PREFIX_LENGTH)));
}
