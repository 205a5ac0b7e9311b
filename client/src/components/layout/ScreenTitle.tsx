import type { ComponentProps, ReactNode } from "react";
import { Text } from "../text/Text";

export interface ScreenTitleProps extends ComponentProps<typeof Text> {
  children: string;
}

/** The screen's main heading. */
export function ScreenTitle(props: ScreenTitleProps): ReactNode {
  return <Text role="heading" {...props} />;
}
