import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ProfileForm } from "@/components/ProfileForm";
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
