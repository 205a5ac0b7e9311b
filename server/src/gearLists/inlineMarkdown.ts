import MarkdownIt, { type Env, type Token } from "markdown-it";
import { MAX_LINE_LENGTH } from "./rows";

/** Other text in angle brackets, such as "<Ada>", is not markup. */
const HTML_MARKUP =
  /^<(!--|\/?(a|b|br|center|code|del|div|em|font|i|img|input|ins|kbd|li|mark|p|s|small|span|strike|strong|sub|sup|u|ul)[\s/>])/i;
const BOLD_TAG = /^<\/?(b|strong)>$/i;
const STRIKE_TAG = /^<\/?(s|del|strike)>$/i;
/** GitHub also strikes text between single tildes. Before a digit, a tilde means "about". */
const SINGLE_TILDE_SPAN = /(?<![~\w])~([^~\d\s][^~\n]*)(?<! )~(?![~\w])/g;
/** Footnote references, the brackets of wiki links, and unpaired markers. */
const LEFTOVER_MARKUP = /\[\^\w+\]|\[\[|\]\]|\*\*|~~/g;

const parser = new MarkdownIt({ html: true });

export interface Span {
  text: string;
  isBold: boolean;
  isStruck: boolean;
}

export interface StyledText {
  /** Has no markup, and none of the words that are struck out. */
  text: string;
  /** The start of `text` that is bold. */
  boldPrefix?: string;
  /** The struck-out words that precede `text`. */
  struckPrefix?: string;
}

function getTokenText({ type, content }: Token): string {
  if (type !== "html_inline") return type === "image" ? "" : content;
  if (/^<br/i.test(content) && HTML_MARKUP.test(content)) return " ";
  return HTML_MARKUP.test(content) ? "" : content;
}

/** Returns the HTML tag that `token` stands for, so that `**` and `<b>` are handled alike. */
function getTokenTag({ type, content, tag, nesting }: Token): string {
  return type === "html_inline" ? content : `<${nesting < 0 ? "/" : ""}${tag}>`;
}

/** Returns the spans of each line of `source`. `env` holds the document's link references. */
export function parseSpans(source: string, env: Env): Span[][] {
  // Inline parsing is quadratic for some inputs, so a long paragraph is parsed line by line.
  if (source.length > MAX_LINE_LENGTH && source.includes("\n")) {
    return source.split("\n").flatMap(line => parseSpans(line, env));
  }
  const [inline] = parser.parseInline(source.replace(SINGLE_TILDE_SPAN, "~~$1~~"), env);
  const lines: Span[][] = [[]];
  let isBold = false;
  let isStruck = false;
  for (const token of inline?.children ?? []) {
    const tag = getTokenTag(token);
    const text = getTokenText(token);
    if (token.type === "softbreak" || token.type === "hardbreak") lines.push([]);
    else if (BOLD_TAG.test(tag)) isBold = !tag.includes("/");
    else if (STRIKE_TAG.test(tag)) isStruck = !tag.includes("/");
    else if (text) lines.at(-1)?.push({ text, isBold, isStruck });
  }
  return lines;
}

function joinSpans(spans: Span[]): string {
  const text = spans.map(span => span.text).join("");
  return text.replace(LEFTOVER_MARKUP, "").replace(/\s+/g, " ").trim();
}

function joinPrefix(spans: Span[], style: "isBold" | "isStruck"): string {
  const endIndex = spans.findIndex(span => !span[style] && span.text.trim() !== "");
  return joinSpans(endIndex < 0 ? spans : spans.slice(0, endIndex));
}

export function toStyledText(spans: Span[]): StyledText {
  const keptSpans = spans.filter(span => !span.isStruck);
  return {
    text: joinSpans(keptSpans),
    boldPrefix: joinPrefix(keptSpans, "isBold"),
    struckPrefix: joinPrefix(spans, "isStruck"),
  };
}

export function parseStyledCell(source: string, env: Env = {}): StyledText {
  return toStyledText(parseSpans(source.replace(/^(- )?\[[ xX]\] (?=\S)/, ""), env).flat());
}
