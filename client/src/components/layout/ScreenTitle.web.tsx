import { useIsFocused } from "@react-navigation/native";
import { type CSSProperties, type ReactNode, useEffect, useRef } from "react";
import { isFocusLost } from "../dialogs/isFocusLost.web";
import { Text } from "../text/Text";
import type { ScreenTitleProps } from "./ScreenTitle";

/** Also sets the document's title, and takes the keyboard focus that the previous screen lost. */
export function ScreenTitle(props: ScreenTitleProps): ReactNode {
  const isScreenFocused = useIsFocused();
  const headingRef = useRef<HTMLHeadingElement>(null);

  useEffect(() => {
    if (!isScreenFocused) return;
    // After the screen's first paint, which moving the focus would delay.
    const timer = setTimeout(() => {
      if (isFocusLost()) headingRef.current?.focus({ preventScroll: true });
    });
    return () => clearTimeout(timer);
  }, [isScreenFocused]);

  return (
    <>
      {isScreenFocused && <title>{`${props.children} · Trailmuster`}</title>}
      <h1 ref={headingRef} tabIndex={-1} style={headingStyle}>
        <Text {...props} />
      </h1>
    </>
  );
}

const headingStyle: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  margin: 0,
  outline: "none",
};
