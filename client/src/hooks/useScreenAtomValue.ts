import { NavigationContext } from "@react-navigation/native";
import { type Atom, useStore } from "jotai";
import { startTransition, use, useEffect, useState } from "react";

/** Like `useAtomValue`, but a covered screen or tab renders a change after the focused one has. */
export function useScreenAtomValue<Value>(valueAtom: Atom<Value>): Value {
  const store = useStore();
  // Undefined in a dialog, which renders outside its screen.
  const navigation = use(NavigationContext);
  const [snapshot, setSnapshot] = useState(() => ({ valueAtom, value: store.get(valueAtom) }));
  if (snapshot.valueAtom !== valueAtom) setSnapshot({ valueAtom, value: store.get(valueAtom) });

  useEffect(() => {
    function updateSnapshot(): void {
      const value = store.get(valueAtom);
      setSnapshot(previous => (previous.value === value ? previous : { valueAtom, value }));
    }

    // The value may have changed between the render and this effect.
    updateSnapshot();
    const unsubscribeFromAtom = store.sub(valueAtom, () => {
      if (navigation?.isFocused() ?? true) updateSnapshot();
      else startTransition(updateSnapshot);
    });
    // A form closes right after its change, which must not stay in a transition.
    const unsubscribeFromFocus = navigation?.addListener("focus", updateSnapshot);
    return () => {
      unsubscribeFromAtom();
      unsubscribeFromFocus?.();
    };
  }, [store, navigation, valueAtom]);

  return snapshot.value;
}
