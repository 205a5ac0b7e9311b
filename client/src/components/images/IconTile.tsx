import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes, type TintName } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";

export function IconTile({
  icon,
  tint = "neutral",
}: {
  icon: IconData;
  tint?: TintName;
}): ReactNode {
  const { background, foreground } = useTheme().tints[tint];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
