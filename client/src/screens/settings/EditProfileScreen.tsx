import type { ReactNode } from "react";
import { ProfileForm } from "@/components/ProfileForm";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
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
