// Reads Markdown and plain lines.
import { parseItemText, stripMarkdown } from "./itemText";
import { createRowLimitError, type ListRow, MAX_ROW_COUNT, quoteExcerpt } from "./rows";

const BULLET =
  /^(?:(?:[-*+–]|\d{1,4}[.)])(?: |$)|-(?=\p{L})|[•◦▪●○·☐☑☒□✓✔✅]\uFE0F? ?|\[[ xX]?\](?: |$))+/u;
const MARKDOWN_HEADING = /^#{1,6}(?: |(?=\p{L}))(.*)/u;
/** "Kitchen:" and "**Kitchen**", of at most four words. */
const INFORMAL_HEADING = /^(?:(?:\S+ ){0,3}\S+:|\*\*[^*]+\*\*)$/;
/** A horizontal rule, a code fence, or the underline of a heading. */
const RULE = /^(?:[-*_=] ?){3,}$|^```/;
const HEADING_UNDERLINE = /^(={3,}|-{3,})$/;

type Line = { line: number; text: string; kind: "heading" | "bullet" | "plain" };

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function hasBullet(text: string): boolean {
  return BULLET.test(collapseSpaces(text));
}

/** Returns undefined if `text` is not a heading. */
export function parseHeading(text: string): string | undefined {
  const title = INFORMAL_HEADING.test(text) ? text : undefined;
  const heading = MARKDOWN_HEADING.exec(text)?.[1] ?? title;
  return (
    heading &&
    stripMarkdown(heading)
      .replace(/(:| #{1,6})$/, "")
      .trim()
  );
}

function countFrontMatterLines(texts: string[]): number {
  const startIndex = texts.findIndex(Boolean);
  const isFrontMatter = texts[startIndex] === "---" && /^[\w-]+:/.test(texts[startIndex + 1] ?? "");
  return isFrontMatter ? texts.indexOf("---", startIndex + 1) + 1 : 0;
}

function classifyLines(rawLines: string[]): Line[] {
  const texts = rawLines.map(collapseSpaces);
  const frontMatterLength = countFrontMatterLines(texts);
  return texts.flatMap((text, index): Line[] => {
    const line = index + 1;
    if (text === "" || index < frontMatterLength || RULE.test(text)) return [];
    if (BULLET.test(text)) return [{ line, kind: "bullet", text: text.replace(BULLET, "") }];
    const isUnderlined = HEADING_UNDERLINE.test(texts[index + 1] ?? "");
    const heading = parseHeading(text) ?? (isUnderlined ? stripMarkdown(text) : undefined);
    return [
      heading === undefined
        ? { line, kind: "plain", text }
        : { line, kind: "heading", text: heading },
    ];
  });
}

/** What the plain lines of a list are depends on the other lines. */
function decidePlainRole(lines: Line[]): "item" | "prose" | "title" {
  const countLines = (kind: Line["kind"]): number =>
    lines.filter(line => line.kind === kind).length;
  const bulletCount = countLines("bullet");
  if (bulletCount > 0 && countLines("heading") > 0) return "prose";
  return bulletCount >= countLines("plain") ? "title" : "item";
}

export function readChecklist(rawLines: string[]): ListRow[] {
  const lines = classifyLines(rawLines);
  if (lines.length > MAX_ROW_COUNT) throw createRowLimitError();
  const plainRole = decidePlainRole(lines);

  const rows: ListRow[] = [];
  let category = "";
  for (const [index, { line, kind, text }] of lines.entries()) {
    const isTitle =
      kind === "plain" && plainRole === "title" && lines[index + 1]?.kind === "bullet";
    if (kind === "heading" || isTitle) category = text;
    else if (kind === "bullet" || plainRole === "item")
      rows.push({ line, category, ...parseItemText(text) });
    else rows.push({ line, reason: `${quoteExcerpt(text)} isn't a list item.` });
  }
  return rows;
}
