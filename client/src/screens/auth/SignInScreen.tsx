import { SIGN_IN_CODE_VALIDITY_MINUTES } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { findGroupLink } from "../groupLink/linkPaths";
import { SignedOutLink } from "../groupLink/SignedOutLink";
import { AuthHeading } from "./AuthHeading";
import { AuthLayout } from "./AuthLayout";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { EndedSessionBanner } from "./EndedSessionBanner";
import { InviteBanner } from "./InviteBanner";
import { LegalFooter } from "./LegalFooter";
import { PasswordForm } from "./PasswordForm";
import { usePendingPath } from "./usePendingPath";
import { createCodeStep, type SignInStep, useSignInStep } from "./useSignInStep";
import { useStepBack } from "./useStepBack";

interface StepContentProps {
  step: SignInStep;
  onChange(step: SignInStep): void;
}

function StepContent({ step, onChange }: StepContentProps): ReactNode {
  const showEmailStep = (email: string): void => onChange({ name: "email", email });
  useStepBack(step.name !== "email", () => showEmailStep(step.email));

  if (step.name === "code") {
    return (
      <>
        <AuthHeading
          title="Check your e-mail"
          message={`We sent a six-digit code to ${step.email}. It works for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`}
        />
        <CodeForm
          pending={step}
          onResent={() => onChange(createCodeStep(step))}
          onChangeEmail={() => showEmailStep(step.email)}
        />
      </>
    );
  }
  return (
    <>
      <AuthHeading
        title="Trailmuster"
        message="Win the permit, gather the crew, and know who has the stove. Works with no signal."
      />
      <EndedSessionBanner />
      <InviteBanner />
      {step.name === "email" ? (
        <EmailForm
          defaultEmail={step.email}
          onCodeSent={request => onChange(createCodeStep(request))}
          onUsePassword={email => onChange({ name: "password", email })}
        />
      ) : (
        <PasswordForm defaultEmail={step.email} onUseCode={showEmailStep} />
      )}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const [step, setStep] = useSignInStep();
  const [pendingPath, setPendingPath] = usePendingPath();
  const groupLink = findGroupLink(pendingPath);
  if (groupLink && !groupLink.rsvp) {
    return (
      <SignedOutLink key={groupLink.token} token={groupLink.token} onContinue={setPendingPath} />
    );
  }
  if (!step) return null;
  return (
    <AuthLayout landscape="alpine" footer={<LegalFooter />}>
      <StepContent step={step} onChange={setStep} />
    </AuthLayout>
  );
}
