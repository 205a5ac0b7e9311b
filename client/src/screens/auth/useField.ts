import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type * as z from "zod";
import type { TextFieldProps } from "@/components/forms/TextField";

interface Field {
  text: string;
  /** The parsed text, or undefined while it is invalid. */
  value: string | undefined;
  /** Set while the text is invalid, once `showError` has been called. */
  error: string | undefined;
  inputProps: Pick<TextFieldProps, "ref" | "value" | "onChangeText">;
  focus(): void;
  showError(): void;
}

/** Sign In's few fields do without react-hook-form, which would add 20 kB to a first visit. */
export function useField(schema: z.ZodType<string>, defaultText = ""): Field {
  const ref = useRef<TextInput>(null);
  const [text, setText] = useState(defaultText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { data: value, error } = schema.safeParse(text);
  const focus = (): void => ref.current?.focus();
  return {
    text,
    value,
    error: isErrorShown ? error?.issues[0]?.message : undefined,
    inputProps: { ref, value: text, onChangeText: setText },
    focus,
    showError() {
      setIsErrorShown(true);
      if (error) focus();
    },
  };
}
