import type { SignInLink } from "@trailmuster/contract/signInLinks";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { getErrorMessage } from "@/core/errorMessage";
import { useSession } from "@/hooks/useSession";
import { isClientError } from "@/services/api/transport";
import { AuthHeading } from "./AuthHeading";
import { AuthLayout } from "./AuthLayout";
import { LegalFooter } from "./LegalFooter";
import { useSignIn } from "./useSignIn";

interface SignInLinkScreenProps {
  link: SignInLink;
  onClose(): void;
}

/** Waits for a tap, so that a mail scanner that opens the link does not spend it. */
export function SignInLinkScreen({ link, onClose }: SignInLinkScreenProps): ReactNode {
  const { email, linkToken } = link;
  const session = useSession();
  const [idempotencyKey] = useState(randomUUID);
  const signIn = useSignIn(idempotencyKey);

  if (session.status === "signedIn" && !signIn.isPending) {
    const advice = session.profile.email === email ? "" : ` To use ${email}, sign out first.`;
    return (
      <AuthLayout landscape="alpine">
        <AuthHeading
          title="Already signed in"
          message={`You're signed in as ${session.profile.email}.${advice}`}
        />
        <Button label="Continue" onPress={onClose} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout landscape="alpine" footer={<LegalFooter />}>
      <AuthHeading title="Trailmuster" message={`Sign in on this device as ${email}?`} />
      <FieldError message={signIn.error && getErrorMessage(signIn.error)} />
      {isClientError(signIn.error) ? (
        <Button label="Sign in another way" onPress={onClose} />
      ) : (
        <>
          <Button
            label="Sign in"
            loading={signIn.isPending}
            onPress={() => signIn.mutate({ email, linkToken }, { onSuccess: onClose })}
          />
          <Button variant="text" label="Cancel" disabled={signIn.isPending} onPress={onClose} />
        </>
      )}
    </AuthLayout>
  );
}
