import { findWindow } from "@trailmuster/contract/entryWindows";
import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Text } from "@/components/text/Text";
import { getWindowName } from "@/core/lotteryText";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useNow } from "@/hooks/useNow";
import { UNLISTED_OPTION, WindowOptions } from "../WindowOptions";

interface WindowFieldProps extends ComponentProps<typeof WindowOptions> {
  /** Lists the options at once. Otherwise they are behind a Change button. */
  isAmbiguous: boolean;
}

export function WindowField({ isAmbiguous, ...optionProps }: WindowFieldProps): ReactNode {
  const isRow = !useIsTextLarge();
  const nowMs = useNow();
  const [isChanging, setIsChanging] = useState(false);
  const window = findWindow(optionProps.windows, optionProps.windowId);
  const isExpanded = isAmbiguous || isChanging;
  return (
    <View style={isRow && styles.row}>
      <View style={isRow && styles.field}>
        <Text variant="small" weight="medium" color="quiet">
          {isExpanded ? "Which lottery?" : "Lottery"}
        </Text>
        {isExpanded ? (
          <WindowOptions {...optionProps} />
        ) : (
          <Text>{window ? getWindowName(window, nowMs) : UNLISTED_OPTION.name}</Text>
        )}
      </View>
      {!isExpanded && (
        <Button
          variant="text"
          compact
          label="Change"
          aria-label="Change the lottery"
          onPress={() => setIsChanging(true)}
          style={isRow ? styles.button : styles.stackedButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
  button: { marginRight: -spacing.md },
  stackedButton: { alignSelf: "flex-start", marginLeft: -spacing.md },
});
