import { type ReactNode, useMemo } from "react";
import { splitAtLinks } from "@/core/textSegments";
import { InlineLink, type InlineLinkProps } from "./InlineLink";

/** Renders `text` with its web links tappable. It must be a child of a `Text`. */
export function LinkedText({ text, onLongPress }: Omit<InlineLinkProps, "url">): ReactNode {
  const segments = useMemo(() => splitAtLinks(text), [text]);
  return segments.map(segment =>
    segment.url ? (
      <InlineLink
        key={segment.startIndex}
        text={segment.text}
        url={segment.url}
        onLongPress={onLongPress}
      />
    ) : (
      segment.text
    ),
  );
}
