import type { Profile } from "@trailmuster/contract/profiles";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { FieldError } from "@/components/forms/FieldError";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { unblockUser } from "@/services/api/moderation";

function BlockedUserRow({ id, displayName }: Profile["blockedUsers"][number]): ReactNode {
  const unblock = useProfileMutation(unblockUser);
  return (
    <ListRow
      title={displayName}
      leading={<Avatar person={{ id, displayName, avatarUrl: null }} />}
      isControlWide
      control={
        <Button
          variant="outlined"
          compact
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          loading={unblock.isPending}
          onPress={() => unblock.mutate(id)}
        />
      }
    >
      <FieldError message={unblock.error && getErrorMessage(unblock.error)} />
    </ListRow>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { blockedUsers } = useProfile();
  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <ScrollContent>
        {blockedUsers.length === 0 ? (
          <EmptyState
            title="Nobody is blocked"
            message="To block someone, open one of their messages in a trip's chat."
          />
        ) : (
          <>
            <Text variant="small" color="quiet">
              You don't see their messages. They aren't told, and they stay in your trips.
            </Text>
            <CardList>
              {blockedUsers.map(user => (
                <BlockedUserRow key={user.id} {...user} />
              ))}
            </CardList>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
