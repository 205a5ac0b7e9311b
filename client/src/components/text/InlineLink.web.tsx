import type { CSSProperties, ReactNode } from "react";
import type { InlineLinkProps } from "./InlineLink";

/** An anchor, so that the keyboard and the browser's link menu work. */
export function InlineLink({ text, url }: InlineLinkProps): ReactNode {
  return (
    <a
      href={url}
      target="_blank"
      rel="noreferrer"
      onClick={event => event.stopPropagation()}
      style={linkStyle}
    >
      {text}
    </a>
  );
}

const linkStyle: CSSProperties = { color: "inherit" };
