import type { CSSProperties, ReactNode } from "react";
import type { MessageLinkProps } from "./MessageLink";

/** An anchor, so that the keyboard and the browser's link menu work. */
export function MessageLink({ text, url }: MessageLinkProps): ReactNode {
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
