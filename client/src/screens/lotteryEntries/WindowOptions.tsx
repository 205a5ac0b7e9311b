import uncheckedIcon from "@iconify-icons/mdi/radiobox-blank";
import checkedIcon from "@iconify-icons/mdi/radiobox-marked";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { describeWindowDates, getWindowName } from "@/core/lotteryText";
import { sizes, spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";

export const UNLISTED_OPTION = {
  id: null,
  name: "One that isn't listed yet",
  detail: "Your entry joins it when its dates are posted",
};

interface WindowOptionsProps {
  windows: readonly LotteryWindow[];
  /** Null for a lottery that is not listed. */
  windowId: string | null;
  onChange(windowId: string | null): void;
}

export function WindowOptions({ windows, windowId, onChange }: WindowOptionsProps): ReactNode {
  const { colors } = useTheme();
  const nowMs = useNow();
  const options = windows.map(window => ({
    id: window.id,
    name: getWindowName(window, nowMs),
    detail: describeWindowDates(window, nowMs),
  }));
  return (
    <View role="radiogroup" aria-label="Lottery">
      {[...options, UNLISTED_OPTION].map(({ id, name, detail }) => (
        <Touchable
          key={id ?? ""}
          role="radio"
          aria-checked={id === windowId}
          onPress={() => onChange(id)}
          style={styles.option}
        >
          {id === windowId ? (
            <Icon icon={checkedIcon} color={colors.accent} />
          ) : (
            <Icon icon={uncheckedIcon} />
          )}
          <View style={styles.texts}>
            <Text weight="medium">{name}</Text>
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
