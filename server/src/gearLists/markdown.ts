// Splits Markdown, of which plain lines are a special case, into classified lines and tables.
import { createLimitError } from "@trailmuster/contract/errors";
import MarkdownIt, { type Env, type Token } from "markdown-it";
import {
  parseSpans,
  parseStyledCell,
  type Span,
  type StyledText,
  toStyledText,
} from "./inlineMarkdown";
import type { Table, TableRecord } from "./records";
import {
  createColumnLimitError,
  createRowLimitError,
  MAX_MARKDOWN_CELL_COUNT,
  MAX_ROW_COUNT,
} from "./rows";

/** Also matches the bullets and checkboxes of notes apps, which are not Markdown. */
const BULLET =
  /^(?:(?:[-*+–]|\d{1,4}[.)])(?:\s+|$)|-(?=[\p{L}[])|[•◦▪●○·☐☑☒□✓✔✅]\uFE0F?\s*|\[[ xX]?\]\s*)+/u;
const CHECKBOX = /[[☐☑☒□]/;
/** "#Kitchen", or "Kitchen:" of at most four words. */
const INFORMAL_HEADING = /^#{1,6}(?: |(?=\p{L}))(.+)|^((?:\S+ ){0,3}\S+):$/u;
const CODE_FENCE = /^\s*```[\w-]*\s*$/;
const TABLE_RULE = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
/** A list and its item are a level each. */
const MAX_NESTING = 32;

// Indentation does not make code, because pasted lists are often indented.
const blockParser = new MarkdownIt({ html: true, maxNesting: MAX_NESTING }).disable([
  "inline",
  "code",
  "fence",
]);

export interface TextLine extends StyledText {
  line: number;
  /** The line as it was written. */
  source: string;
  /** A continuation is an indented line under a bullet. */
  kind: "heading" | "bullet" | "continuation" | "plain" | "html";
  /** The number of lists around the line. */
  depth: number;
  isNumbered?: boolean;
  hasCheckbox?: boolean;
}

export interface MarkdownDocument {
  lines: TextLine[];
  tables: Table[];
}

interface BlockContext {
  sourceLines: string[];
  env: Env;
  /** The open tokens around the current one, outermost first. */
  ancestors: Token[];
}

export function hasBullet(text: string): boolean {
  return BULLET.test(text.trim());
}

/** True for the line under a table's header. */
export function isTableRule(text: string): boolean {
  return TABLE_RULE.test(text);
}

/** Returns undefined if `text` is not a heading. */
export function parseInformalHeading(text: string): string | undefined {
  const [, afterHashes, beforeColon] = INFORMAL_HEADING.exec(text) ?? [];
  return afterHashes ?? beforeColon;
}

export function createStyledRecord(line: number, styledCells: StyledText[]): TableRecord {
  return { line, cells: styledCells.map(cell => cell.text), styledCells };
}

function countFrontMatterLines(sourceLines: string[]): number {
  const texts = sourceLines.map(line => line.trim());
  const startIndex = texts.findIndex(Boolean);
  const isFrontMatter = texts[startIndex] === "---" && /^[\w-]+:/.test(texts[startIndex + 1] ?? "");
  return isFrontMatter ? texts.indexOf("---", startIndex + 1) + 1 : 0;
}

/** The parser allocates tokens for each line, and pads each row of a table to its header. */
function assertWithinLimits(sourceLines: string[]): void {
  const lines = sourceLines.filter(line => line.trim() !== "");
  if (lines.length > MAX_ROW_COUNT) throw createRowLimitError();
  const columnCounts = lines.filter(isTableRule).map(rule => rule.split("|").length);
  if (Math.max(0, ...columnCounts) * lines.length > MAX_MARKDOWN_CELL_COUNT)
    throw createColumnLimitError();
}

function splitBullet([firstSpan, ...otherSpans]: Span[]): { bullet: string; spans: Span[] } {
  if (!firstSpan) return { bullet: "", spans: [] };
  const text = firstSpan.text.trimStart();
  // "**1. Kitchen**" is a numbered heading.
  const bullet = firstSpan.isBold ? "" : (BULLET.exec(text)?.[0] ?? "");
  return { bullet, spans: [{ ...firstSpan, text: text.slice(bullet.length) }, ...otherSpans] };
}

function getStartLine(token: Token | undefined): number {
  return (token?.map?.[0] ?? -1) + 1;
}

/** Classifies each line of a paragraph or a heading. */
function readTextBlock(token: Token, { sourceLines, env, ancestors }: BlockContext): TextLine[] {
  const listItems = ancestors.filter(({ type }) => type === "list_item_open");
  const isHeadingBlock = ancestors.at(-1)?.type === "heading_open";
  const spanLines = parseSpans(token.content, env);

  return spanLines.map((lineSpans, index): TextLine => {
    const line = getStartLine(token) + index;
    const source = sourceLines[line - 1] ?? "";
    const position = { line, source: source.trim(), depth: listItems.length };
    // An underline makes a heading of the whole paragraph, but people mean its last line.
    if (isHeadingBlock && index === spanLines.length - 1) {
      return { ...position, kind: "heading", text: toStyledText(lineSpans).text.replace(/:$/, "") };
    }
    const { bullet, spans } = splitBullet(lineSpans);
    const content = { ...position, ...toStyledText(spans) };
    if (bullet || line === getStartLine(listItems.at(-1))) {
      const isNumbered = /^\s*\d/.test(source);
      return { ...content, kind: "bullet", isNumbered, hasCheckbox: CHECKBOX.test(bullet) };
    }
    if (listItems.length > 0 && /^\s/.test(source)) return { ...content, kind: "continuation" };
    const { text, boldPrefix } = content;
    const heading = text === boldPrefix ? text.replace(/:$/, "") : parseInformalHeading(text);
    return heading
      ? { ...position, kind: "heading", text: heading }
      : { ...content, kind: "plain" };
  });
}

function readTableBlock(tokens: Token[], title: string, env: Env): Table {
  const rows: { line: number; cells: StyledText[] }[] = [];
  for (const token of tokens) {
    if (token.type === "tr_open") rows.push({ line: getStartLine(token), cells: [] });
    if (token.type === "inline") rows.at(-1)?.cells.push(parseStyledCell(token.content, env));
  }
  const [header, ...records] = rows
    .filter(({ cells }, index) => index === 0 || cells.some(cell => cell.text || cell.struckPrefix))
    .map(({ line, cells }) => createStyledRecord(line, cells));
  return { title, header: header?.cells, records };
}

/** Of raw HTML, only the lines that start a list item are read. */
function readHtmlBlock(token: Token, env: Env): TextLine[] {
  if (/^\s*<(!--|style|script)/i.test(token.content)) return [];
  return token.content.split("\n").map((html, index) => {
    const content = parseStyledCell(html, env);
    const kind = /^\s*<li[\s>]/i.test(html) ? "bullet" : "html";
    return { ...content, line: getStartLine(token) + index, source: content.text, kind, depth: 0 };
  });
}

/** Gathers the tokens of each table into one array. */
function groupTableTokens(tokens: Token[]): (Token | Token[])[] {
  const blocks: (Token | Token[])[] = [];
  for (const token of tokens) {
    const lastBlock = blocks.at(-1);
    if (Array.isArray(lastBlock) && lastBlock.at(-1)?.type !== "table_close") lastBlock.push(token);
    else blocks.push(token.type === "table_open" ? [token] : token);
  }
  return blocks;
}

function readBlocks(tokens: Token[], context: BlockContext): MarkdownDocument {
  const lines: TextLine[] = [];
  const tables: Table[] = [];
  for (const block of groupTableTokens(tokens)) {
    if (Array.isArray(block)) {
      const title = lines.findLast(({ kind }) => kind === "heading")?.text ?? "";
      tables.push(readTableBlock(block, title, context.env));
    } else if (block.type === "inline") lines.push(...readTextBlock(block, context));
    else if (block.type === "html_block") lines.push(...readHtmlBlock(block, context.env));
    else if (block.nesting > 0) context.ancestors.push(block);
    else if (block.nesting < 0) context.ancestors.pop();
  }
  return { lines: lines.filter(line => /[^=\s]/.test(line.text) || line.struckPrefix), tables };
}

export function parseMarkdown(allLines: string[]): MarkdownDocument {
  const frontMatterLength = countFrontMatterLines(allLines);
  const sourceLines = allLines.map((text, index) =>
    index < frontMatterLength || CODE_FENCE.test(text) ? "" : text,
  );
  assertWithinLimits(sourceLines);
  const env: Env = {};
  const tokens = blockParser.parse(sourceLines.join("\n"), env);
  // The parser drops whatever is nested deeper.
  if (tokens.some(({ level }) => level >= MAX_NESTING - 1)) {
    throw createLimitError("This list is nested too deeply. Remove some of its indentation.");
  }
  return readBlocks(tokens, { sourceLines, env, ancestors: [] });
}
