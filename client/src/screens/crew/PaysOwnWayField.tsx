import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { CheckboxRow } from "@/components/controls/CheckboxRow";

interface PaysOwnWayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean | undefined>;
  hint: string;
}

export function PaysOwnWayField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: PaysOwnWayFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <CheckboxRow
      label="Pays their own way"
      hint={hint}
      checked={field.value}
      onChange={field.onChange}
    />
  );
}
