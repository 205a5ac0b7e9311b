// The search rules shared by the server's query and the device's offline search.
import { getLotteryStatus, type LotteryStatus } from "./lottery";
import { listPermitAliases } from "./permitNames";
import type { Permit } from "./permits";
import { STATE_NAMES } from "./states";

export const MAX_SEARCH_RESULTS = 200;

const SYNONYM_GROUPS = [
  ["mount", "mt"],
  ["mountain", "mtn"],
  ["saint", "st"],
  ["fort", "ft"],
  ["four", "4"],
  ["national park", "np"],
  ["national forest", "nf"],
  ["national monument", "nm"],
];

// Words that people add to a query and that a permit's name may lack.
const OPTIONAL_WORDS = new Set(["the", "of", "and", "in", "permit", "permits", "lottery"]);

const STATUS_ORDER: LotteryStatus["kind"][] = ["open", "upcoming", "closed", "none", "unknown"];

function splitWords(text: string): string[] {
  const plainText = text
    .normalize("NFKD")
    .replace(/\p{M}|['’‘ʻ]/gu, "")
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the normalized words of `text` and their synonyms, each surrounded by spaces. */
function indexText(text: string): string {
  const words = ` ${splitWords(text).join(" ")} `;
  const groups = SYNONYM_GROUPS.filter(group => group.some(form => words.includes(` ${form} `)));
  return `${words}${groups.flat().join(" ")} `;
}

/** The text that search terms are matched against. */
export function buildSearchText(
  permit: Pick<Permit, "name" | "facilityName" | "state"> & { city?: string },
): string {
  const stateName = permit.state && STATE_NAMES[permit.state];
  const names = [permit.name, ...listPermitAliases(permit.name), permit.facilityName, permit.city];
  const text = indexText([...names, stateName].join(" "));
  // The code gets no synonyms: Montana's is "mt".
  return permit.state ? `${text}${permit.state.toLowerCase()} ` : text;
}

export function getSearchTerms(query: string): string[] {
  const words = splitWords(query);
  const requiredWords = words.filter(word => !OPTIONAL_WORDS.has(word));
  return requiredWords.length > 0 ? requiredWords : words;
}

export function hasWordPrefix(searchText: string, term: string): boolean {
  return searchText.includes(` ${term}`);
}

function containsAlias(terms: readonly string[], alias: string): boolean {
  return getSearchTerms(alias).every(word => terms.includes(word));
}

/**
 * Puts first the permits with a whole alias among `terms`. Then orders by `terms` matched in the
 * name, and then open lotteries first, the soonest deadline first.
 */
export function sortSearchResults(
  permits: readonly Permit[],
  terms: readonly string[],
  nowMs: number,
): Permit[] {
  return permits
    .map(permit => {
      const nameText = indexText(permit.name);
      const status = getLotteryStatus(permit.windows, nowMs);
      const deadlineKey = status.kind === "upcoming" ? "opensAt" : "closesAt";
      return {
        permit,
        isAliasMatch: listPermitAliases(permit.name).some(alias => containsAlias(terms, alias)),
        nameMatchCount: terms.filter(term => hasWordPrefix(nameText, term)).length,
        statusRank: STATUS_ORDER.indexOf(status.kind),
        deadlineMs: "window" in status ? Date.parse(status.window[deadlineKey]) : 0,
      };
    })
    .sort(
      (a, b) =>
        Number(b.isAliasMatch) - Number(a.isAliasMatch) ||
        b.nameMatchCount - a.nameMatchCount ||
        a.statusRank - b.statusRank ||
        a.deadlineMs - b.deadlineMs ||
        a.permit.name.localeCompare(b.permit.name, "en"),
    )
    .map(({ permit }) => permit);
}
