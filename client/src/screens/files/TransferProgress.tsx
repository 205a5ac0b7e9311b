import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";

interface TransferProgressProps {
  verb: "Uploading" | "Downloading";
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

export function TransferProgress({ verb, fileName, progress }: TransferProgressProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="caption" color="quiet">
        {verb}… {Math.floor(progress * 100)}%
      </Text>
      <ProgressBar label={`${verb} ${fileName}`} value={progress} total={1} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
