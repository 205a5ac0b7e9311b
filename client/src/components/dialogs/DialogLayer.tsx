import { atom, useAtom, useAtomValue } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect, useId } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { KeyboardAvoider } from "../layout/KeyboardAvoider";

export interface DialogLayerProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

/** The topmost dialog is last. */
const openDialogIdsAtom = atom<string[]>([]);

/** Shows dialogs above `children`, and hides `children` from screen readers meanwhile. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const isCovered = useAtomValue(openDialogIdsAtom).length > 0;
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
        {children}
      </View>
    </Portal.Host>
  );
}

// Not a native Modal: iOS cannot present one while another is being dismissed.
export function DialogLayer({ children }: DialogLayerProps): ReactNode {
  const id = useId();
  const [openIds, setOpenIds] = useAtom(openDialogIdsAtom);
  useEffect(() => {
    // Otherwise the keyboard covers the dialog and keeps typing into a field behind it.
    Keyboard.dismiss();
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, [id, setOpenIds]);
  return (
    <Portal>
      <View aria-hidden={openIds.at(-1) !== id} collapsable={false} style={styles.layer}>
        <KeyboardAvoider>{children}</KeyboardAvoider>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: "box-none" } });
