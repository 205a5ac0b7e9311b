import { useNavigation } from "@react-navigation/native";
import { type Atom, useStore } from "jotai";
import { startTransition, useEffect, useState } from "react";

/** Like `useAtomValue`, but a covered screen or tab renders a change after the focused one has. */
export function useScreenAtomValue<Value>(valueAtom: Atom<Value>): Value {
  const store = useStore();
  const navigation = useNavigation();
  const value = store.get(valueAtom);
  const [, setNotifiedValue] = useState(value);

  useEffect(() => {
    const requestRender = (): void => setNotifiedValue(store.get(valueAtom));
    // The value may have changed between the render and this effect.
    requestRender();
    return store.sub(valueAtom, () => {
      if (navigation.isFocused()) requestRender();
      else startTransition(requestRender);
    });
  }, [store, navigation, valueAtom]);

  return value;
}
