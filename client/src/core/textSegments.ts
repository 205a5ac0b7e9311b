import { find } from "linkifyjs";

const WEB_URL = /^https?:\/\//i;
// Without a scheme, "ok.so" and "5.pm" are valid hosts too, so a link needs a further sign.
const LIKELY_ADDRESS = /^www\.|^[^/]+\.(?:com|org|net|gov|edu)(?:[:/?#]|$)|^[^/]*[a-z]\.[a-z]+\//i;
// linkifyjs would take typographic quotes, full-width punctuation and emoji as part of a link.
const LINK_TERMINATOR = /[«»‹›‘-‟—…\u3000-\u301F！-／：-？\p{Extended_Pictographic}]/gu;

interface TextSegment {
  startIndex: number;
  text: string;
  url?: string;
}

/** Splits `text` around its http(s) links. Other schemes can start apps, so they stay plain text. */
export function splitAtLinks(text: string): TextSegment[] {
  const maskedText = text.replace(LINK_TERMINATOR, match => " ".repeat(match.length));
  const links = find(maskedText, "url", { defaultProtocol: "https" }).filter(
    ({ value, href }) => WEB_URL.test(value) || (WEB_URL.test(href) && LIKELY_ADDRESS.test(value)),
  );
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const link of links) {
    segments.push(
      { startIndex, text: text.slice(startIndex, link.start) },
      { startIndex: link.start, text: link.value, url: link.href },
    );
    startIndex = link.end;
  }
  segments.push({ startIndex, text: text.slice(startIndex) });
  return segments.filter(segment => segment.text !== "");
}
