// Reads the bullets and plain lines of a document.
import { parseItemText } from "./itemText";
import type { TextLine } from "./markdown";
import { type ItemRow, isTrueForMost, type ListRow, quoteExcerpt } from "./rows";

/** At least three words and a full stop, or the full stop of a script that has no spaces. */
const SENTENCE = /^\S+ \S+ .*(?<!\b(?:etc|oz|lbs?|pcs|\.))[.!]$|[。！]/;
const INSTRUCTIONS_HEADING = /^how to\b|\b(steps|instructions|directions|itinerary)$/i;
const PROHIBITION_HEADING = /\b(not|don['’]t) (to )?(bring|pack)\b|\bleave (at home|behind)\b/i;
const MAX_ITEM_WORD_COUNT = 8;
const MIN_PLAIN_LIST_LENGTH = 3;

interface DocumentTraits {
  plainRole: "item" | "prose" | "title";
  /** The plain lines that are items whatever `plainRole` is. */
  plainListLines: Set<TextLine>;
  hasTableItems: boolean;
  /** True if some items are in a table or under unnumbered bullets. */
  hasUnnumberedItems: boolean;
}

/** What the plain lines of a list are depends on the other lines. */
function decidePlainRole(lines: TextLine[]): DocumentTraits["plainRole"] {
  const countLines = (kind: TextLine["kind"]): number =>
    lines.filter(line => line.kind === kind).length;
  const bulletCount = countLines("bullet");
  if (bulletCount > 0 && countLines("heading") > 0) return "prose";
  return bulletCount >= countLines("plain") ? "title" : "item";
}

function isProse({ text }: TextLine): boolean {
  return SENTENCE.test(text) || text.split(" ").length > MAX_ITEM_WORD_COUNT;
}

/** A paragraph of several short lines is a list whose author left out the bullets. */
function findPlainListLines(lines: TextLine[]): Set<TextLine> {
  const paragraphs: TextLine[][] = [];
  for (const line of lines.filter(({ kind }) => kind === "plain")) {
    const paragraph = paragraphs.at(-1);
    if (paragraph?.at(-1)?.line === line.line - 1) paragraph.push(line);
    else paragraphs.push([line]);
  }
  // A colon marks a label and its value, as in "Date: June 4".
  const isName = (line: TextLine): boolean => !isProse(line) && !/[:|{]/.test(line.text);
  const lists = paragraphs.filter(
    paragraph => paragraph.length >= MIN_PLAIN_LIST_LENGTH && isTrueForMost(paragraph, isName),
  );
  return new Set(lists.flat());
}

/** Returns the bullets that name a category for those nested in them, such as "- Shelter:". */
function findGroupBullets(bullets: TextLine[]): Set<TextLine> {
  const parents = bullets.filter(
    ({ depth }, index) => depth > 0 && (bullets[index + 1]?.depth ?? 0) > depth,
  );
  const isOutermost = ({ depth }: TextLine): boolean => depth === 1;
  const outermostCount = bullets.filter(isOutermost).length;
  const isOutline = outermostCount > 1 && parents.filter(isOutermost).length === outermostCount;
  return new Set(
    parents.filter(parent => {
      const isSetApart = parent.text === parent.boldPrefix || (isOutline && isOutermost(parent));
      return parent.text.endsWith(":") || (isSetApart && !parent.hasCheckbox);
    }),
  );
}

/** Detects the bullets that are instructions or remarks. */
function findBulletSkipReason(
  line: TextLine,
  heading: string,
  traits: DocumentTraits,
): string | undefined {
  const isStep =
    INSTRUCTIONS_HEADING.test(heading) ||
    (SENTENCE.test(line.text) && !line.boldPrefix && traits.hasUnnumberedItems);
  if (line.isNumbered && isStep) return `${quoteExcerpt(line.text)} is a step, not an item.`;
  const isRemark = traits.hasTableItems && isProse(line);
  return isRemark ? `${quoteExcerpt(line.text)} is a remark beside the table.` : undefined;
}

function findSkipReason(
  line: TextLine,
  heading: string,
  traits: DocumentTraits,
): string | undefined {
  const { kind, text, struckPrefix, hasCheckbox } = line;
  // Checklist apps strike out what is done, so a struck-out task may still be needed.
  if (struckPrefix && (text || !hasCheckbox)) return `${quoteExcerpt(struckPrefix)} is struck out.`;
  if (PROHIBITION_HEADING.test(heading))
    return `${quoteExcerpt(text)} is under ${quoteExcerpt(heading)}.`;
  if (kind === "bullet")
    return hasCheckbox ? undefined : findBulletSkipReason(line, heading, traits);
  const isItem =
    (kind === "plain" && traits.plainRole === "item") || traits.plainListLines.has(line);
  return isItem ? undefined : `${quoteExcerpt(line.source)} isn't a list item.`;
}

function readItemLine(line: TextLine, category: string): ItemRow {
  const fields = parseItemText(line.struckPrefix ? { text: line.struckPrefix } : line);
  if (line.struckPrefix) fields.warnings.push("This is struck out. Untick it if it stays at home.");
  return { line: line.line, category, ...fields };
}

/** Removes the lines that name a category, and pairs each other line with its category. */
function categorizeLines(
  lines: TextLine[],
  { plainRole }: DocumentTraits,
): [line: TextLine, category: string][] {
  const groupBullets = findGroupBullets(lines.filter(line => line.kind === "bullet"));
  const entries: [TextLine, string][] = [];
  let heading = "";
  let openGroups: TextLine[] = [];
  for (const [index, line] of lines.entries()) {
    openGroups = openGroups.filter(
      group => line.kind === "continuation" || group.depth < line.depth,
    );
    const isTitle =
      line.kind === "plain" && plainRole === "title" && lines[index + 1]?.kind === "bullet";
    if (line.kind === "heading" || (isTitle && !isProse(line))) heading = line.text;
    else if (groupBullets.has(line) && !line.struckPrefix) openGroups.push(line);
    else entries.push([line, openGroups.at(-1)?.text.replace(/:$/, "") ?? heading]);
  }
  return entries;
}

export function readChecklist(lines: TextLine[], hasTableItems: boolean): ListRow[] {
  const traits: DocumentTraits = {
    plainRole: hasTableItems ? "prose" : decidePlainRole(lines),
    plainListLines: findPlainListLines(lines),
    hasTableItems,
    hasUnnumberedItems:
      hasTableItems || lines.some(line => line.kind === "bullet" && !line.isNumbered),
  };
  const rows: ListRow[] = [];
  for (const [line, category] of categorizeLines(lines, traits)) {
    const lastRow = rows.at(-1);
    if (
      line.kind === "continuation" &&
      lastRow &&
      "name" in lastRow &&
      lastRow.category === category
    ) {
      lastRow.note += lastRow.note ? ` ${line.text}` : line.text;
    } else {
      const reason = findSkipReason(line, category, traits);
      const itemRow = readItemLine(line, category);
      rows.push(reason ? { line: line.line, reason, itemRow } : itemRow);
    }
  }
  return rows;
}
