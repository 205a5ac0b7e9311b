import { SIGN_IN_CODE_VALIDITY_MINUTES } from "@trailmuster/contract/auth";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useOpenPrivacyPage } from "@/hooks/useOpenPrivacyPage";
import { AuthHeading } from "./AuthHeading";
import { AuthLayout } from "./AuthLayout";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { ExpiredSessionBanner } from "./ExpiredSessionBanner";
import { InviteBanner } from "./InviteBanner";
import { PasswordForm } from "./PasswordForm";

interface SignInState {
  step: "email" | "code" | "password";
  email: string;
}

function PrivacyFooter(): ReactNode {
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="quiet">
        No ads. No subscriptions.
      </Text>
      <Touchable role="link" onPress={openPrivacyPage} style={styles.link}>
        <Text variant="caption" color="quiet" style={styles.linkLabel}>
          Privacy
        </Text>
      </Touchable>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const [state, setState] = useState<SignInState>({ step: "email", email: "" });
  useHardwareBack(state.step !== "email", () => setState({ ...state, step: "email" }));
  return (
    <AuthLayout landscape="alpine" footer={<PrivacyFooter />}>
      {state.step === "code" ? (
        <AuthHeading
          title="Check your e-mail"
          message={`We sent a six-digit code to ${state.email}. It works for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`}
        />
      ) : (
        <>
          <AuthHeading
            title="Trailmuster"
            message="Win the permit, gather the crew, and know who has the stove. Works with no signal."
          />
          <ExpiredSessionBanner />
          <InviteBanner />
        </>
      )}
      {state.step === "email" && (
        <EmailForm
          defaultEmail={state.email}
          onCodeSent={email => setState({ step: "code", email })}
          onUsePassword={email => setState({ step: "password", email })}
        />
      )}
      {state.step === "code" && (
        <CodeForm email={state.email} onChangeEmail={() => setState({ ...state, step: "email" })} />
      )}
      {state.step === "password" && (
        <PasswordForm
          defaultEmail={state.email}
          onUseCode={email => setState({ step: "email", email })}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    padding: spacing.sm,
  },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  linkLabel: { textDecorationLine: "underline" },
});
