import type { PropsWithChildren, ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS } from "./doubleTap";

let lastTouch = { pageX: 0, pageY: 0, timestamp: 0, isPress: false };

/** Makes the app ignore the second tap of a double tap, whichever control is under it by then. */
export function guardPress(_event: GestureResponderEvent): void {
  lastTouch.isPress = true;
}

// The timestamps are the system's, so a slow render between the two taps changes nothing.
function captureSecondTap({
  nativeEvent: { pageX, pageY, timestamp },
}: GestureResponderEvent): boolean {
  const isSecondTap =
    lastTouch.isPress &&
    timestamp - lastTouch.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) < DOUBLE_TAP_RADIUS;
  if (!isSecondTap) lastTouch = { pageX, pageY, timestamp, isPress: false };
  return isSecondTap;
}

export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={captureSecondTap} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
