import { find } from "linkifyjs";

const WEB_URL = /^https?:\/\//i;

interface TextSegment {
  startIndex: number;
  text: string;
  url?: string;
}

/** Splits `text` around its http(s) links. Other schemes can start apps, so they stay plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  const links = find(text, "url", { defaultProtocol: "https" });
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const link of links.filter(({ href }) => WEB_URL.test(href))) {
    segments.push(
      { startIndex, text: text.slice(startIndex, link.start) },
      { startIndex: link.start, text: link.value, url: link.href },
    );
    startIndex = link.end;
  }
  segments.push({ startIndex, text: text.slice(startIndex) });
  return segments.filter(segment => segment.text !== "");
}
