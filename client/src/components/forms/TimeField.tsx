import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { FormTextField, type FormTextFieldProps } from "./FormTextField";

/** A typed time of day. The form's schema reads it with `parseClockTime`. */
export function TimeField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
