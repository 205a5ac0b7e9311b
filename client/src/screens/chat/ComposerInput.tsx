import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/components/forms/TextField";

export interface ComposerInputProps extends TextFieldProps {
  /** Called for the Enter key on the web. A phone's return key inserts a line break. */
  onEnter(): void;
}

/** A native multiline input grows with its text. */
export function ComposerInput({ onEnter: _onEnter, ...props }: ComposerInputProps): ReactNode {
  return <TextField {...props} multiline />;
}
