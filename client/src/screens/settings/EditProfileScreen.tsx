import type { ReactNode } from "react";
import { ProfileForm } from "@/components/account/ProfileForm";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import type { ScreenProps } from "@/core/routes";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Your profile" />
      <ScrollContent>
        <ProfileForm submitLabel="Save" onSaved={navigation.goBack} />
      </ScrollContent>
    </Screen>
  );
}
