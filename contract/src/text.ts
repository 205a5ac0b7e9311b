import * as z from "zod";

// PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** Counts the code points of the trimmed `text`. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  if (codePoints.length <= maxLength) return text;
  const start = codePoints.slice(0, maxLength - 1).join("");
  return `${start.trimEnd()}…`;
}

/** Formats 2000 as "2,000". `toLocaleString` would initialize Intl while the app is starting. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** A trimmed string that may be empty. `label` is the field's name in error messages. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .refine(
      text => removeUnstorableCharacters(text) === text,
      `${label} has a character that can't be saved.`,
    )
    .refine(
      text => truncateText(text, maxLength) === text,
      `${label} can be at most ${formatInteger(maxLength)} characters.`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength).refine(hasVisibleCharacter, `${label} is required.`);
}

/** "Ben", "Ben and Cass" or "Ben, Cass and Gus". Hermes has no `Intl.ListFormat`. */
export function joinTerms(terms: readonly string[]): string {
  return [terms.slice(0, -1).join(", "), terms.at(-1)].filter(Boolean).join(" and ");
}
