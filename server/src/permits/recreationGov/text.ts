import { removeUnstorableCharacters } from "@trailmuster/contract/text";
import { compile } from "html-to-text";

const TEST_RECORD_NAME = /\b(?:fake|test|testing|archived|do not apply)\b/i;
const MINOR_WORDS = new Set(["and", "at", "for", "in", "of", "on", "the", "to"]);

const renderHtmlAsText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
    { selector: "ul", options: { itemPrefix: "• " } },
    { selector: "table", format: "dataTable", options: { uppercaseHeaderCells: false } },
    ...["h1", "h2", "h3", "h4", "h5", "h6"].map(selector => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

/** Collapses spaces, no-break spaces included, and keeps line and paragraph breaks. */
export function cleanText(text: string): string {
  return removeUnstorableCharacters(text)
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** Returns plain text, cut at a space if it is longer than `maxLength`. */
export function convertHtml(html: string, maxLength: number): string {
  const text = cleanText(renderHtmlAsText(html));
  if (text.length <= maxLength) return text;
  return `${text.slice(0, Math.max(0, text.lastIndexOf(" ", maxLength)))}…`;
}

/** Converts a mostly upper-case name to title case. Acronyms in other names are kept. */
export function formatName(name: string): string {
  const upperCaseCount = name.match(/\p{Lu}/gu)?.length ?? 0;
  const lowerCaseCount = name.match(/\p{Ll}/gu)?.length ?? 0;
  if (upperCaseCount <= lowerCaseCount) return name;
  return name
    .toLowerCase()
    .replace(/\p{L}[\p{L}'’]*/gu, (word, offset: number) =>
      offset > 0 && MINOR_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** The provider's staff leave test records in production data. */
export function isTestRecordName(name: string): boolean {
  return TEST_RECORD_NAME.test(name);
}
