import { type ReactNode, useImperativeHandle, useLayoutEffect, useRef } from "react";
import type { TextInput, TextInputKeyPressEvent } from "react-native";
import { TextField } from "@/components/forms/TextField";
import type { ComposerInputProps } from "./ComposerInput";

// Safari ends an IME composition before the keydown that confirms it, and sets only this key code.
const IME_KEY_CODE = 229;

function isSendKey({ key, shiftKey, isComposing, keyCode }: KeyboardEvent): boolean {
  return key === "Enter" && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

export function ComposerInput({ onEnter, ref, ...props }: ComposerInputProps): ReactNode {
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  // A textarea does not grow with its text. The height is reset first so that it can also shrink.
  useLayoutEffect(() => {
    const textarea = inputRef.current;
    if (!textarea) return;
    textarea.style.height = "auto";
    if (!props.value) return;
    const borderHeight = textarea.offsetHeight - textarea.clientHeight;
    textarea.style.height = `${textarea.scrollHeight + borderHeight}px`;
  }, [props.value]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent instanceof KeyboardEvent && isSendKey(event.nativeEvent)) {
      event.preventDefault();
      onEnter();
    }
  }

  return (
    <TextField
      {...props}
      ref={inputRef}
      multiline
      numberOfLines={1}
      enterKeyHint="send"
      onKeyPress={handleKeyPress}
    />
  );
}
