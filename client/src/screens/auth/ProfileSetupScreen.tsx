import type { ReactNode } from "react";
import { ProfileForm } from "@/components/account/ProfileForm";
import { Button } from "@/components/controls/Button";
import { useSessionActions } from "@/hooks/useSession";
import { AuthHeading } from "./AuthHeading";
import { AuthLayout } from "./AuthLayout";

export function ProfileSetupScreen(): ReactNode {
  const { signOut } = useSessionActions();
  return (
    <AuthLayout landscape="forest">
      <AuthHeading
        title="Set up your profile"
        message="What does your crew call you? A photo is optional."
      />
      <ProfileForm submitLabel="Continue" />
      <Button variant="text" label="Use a different e-mail" onPress={signOut} />
    </AuthLayout>
  );
}
