import type { ReactNode } from "react";
import { spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Button, type ButtonProps } from "./Button";

export function FloatingButton(props: Pick<ButtonProps, "label" | "icon" | "onPress">): ReactNode {
  const styles = useStyles();
  return <Button {...props} style={styles.button} />;
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    // Separates it from the user's own messages, which have the same color.
    borderWidth: 2,
    borderColor: colors.page,
    boxShadow: "0 4px 12px rgba(15, 23, 42, 0.24)",
  },
}));
