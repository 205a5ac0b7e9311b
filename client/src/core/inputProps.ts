import type { TextInputProps } from "react-native";

// The keyboard and autofill hints of each kind of credential.

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const satisfies TextInputProps;

/** Has no `maxLength`, which would truncate a pasted code that holds a space. */
export const CODE_INPUT_PROPS = {
  inputMode: "numeric",
  autoComplete: "one-time-code",
} as const satisfies TextInputProps;

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: "current-password",
  autoCapitalize: "none",
  autoCorrect: false,
} as const satisfies TextInputProps;
