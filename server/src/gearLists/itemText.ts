import type { ItemRow } from "./rows";

const LINK = /!?\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)/g;
const EMPHASIS = /(?<![\p{L}\d])([*_])(?! )([^*_]+)\1(?![\p{L}\d])/gu;
const LEADING_BOLD = /^(?:\*\*|__)(.+?)(?:\*\*|__)(.*)/;

/** The first group of each is the quantity. None matches a size, such as "Tarp 8 x 10". */
const QUANTITY_PATTERNS = [
  / [x×](\d+)$/i,
  /(?<![\d'"]|\d ?(?:ft|in|c?m)) [x×] (\d+)$/i,
  / \([x×]?(\d+)[x×]?\)$/i,
  / \((\d+ ?[-–] ?\d+(?: pairs)?|\d+ pairs?)\)$/i,
  /^(\d{1,2}) ?[x×] (?=\p{L})/iu,
];

export function stripMarkdown(text: string): string {
  return text
    .replace(LINK, "$1")
    .replace(/\*\*|__|~~|`/g, "")
    .replace(EMPHASIS, "$2")
    .trim();
}

function splitQuantity(text: string): { rest: string; quantity: string } {
  for (const pattern of QUANTITY_PATTERNS) {
    const quantity = pattern.exec(text)?.[1];
    if (quantity) return { rest: text.replace(pattern, "").trim(), quantity };
  }
  return { rest: text.trim(), quantity: "" };
}

/** Reads one bullet or line. A leading bold span is the name, and what follows it the note. */
export function parseItemText(text: string): Pick<ItemRow, "name" | "quantity" | "note"> {
  const [, nameText = text, noteText = ""] = LEADING_BOLD.exec(text) ?? [];
  const { rest: name, quantity } = splitQuantity(stripMarkdown(nameText));
  const note = stripMarkdown(noteText)
    .replace(/^[-–—:,; ]+/, "")
    .trim();
  if (quantity) return { name, quantity, note };
  const noteParts = splitQuantity(` ${note}`);
  return { name, quantity: noteParts.quantity, note: noteParts.rest };
}
