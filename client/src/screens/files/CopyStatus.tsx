import failedIcon from "@iconify-icons/mdi/alert-circle-outline";
import savedIcon from "@iconify-icons/mdi/check-circle-outline";
import remoteIcon from "@iconify-icons/mdi/cloud-outline";
import type { TripFile } from "@trailmuster/contract/files";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useCopyState } from "@/hooks/useFiles";
import { useTheme } from "@/hooks/useTheme";
import { SAVED_TEXT } from "./fileText";
import { TransferProgress } from "./TransferProgress";

const STATUS_LINES = {
  saved: { icon: savedIcon, color: "success", text: SAVED_TEXT },
  failed: { icon: failedIcon, color: "warning", text: "Not saved: this device may be full" },
  absent: { icon: remoteIcon, color: "quiet", text: "Needs a connection to open" },
} as const;

export function CopyStatus({ file }: { file: TripFile }): ReactNode {
  const { colors } = useTheme();
  const copy = useCopyState(file.id);
  if (copy?.status === "downloading") {
    return <TransferProgress verb="Downloading" fileName={file.name} progress={copy.progress} />;
  }
  const { icon, color, text } = STATUS_LINES[copy?.status ?? "absent"];
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={14} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
