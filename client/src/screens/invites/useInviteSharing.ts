import type { Invite } from "@trailmuster/contract/invites";
import { useServices } from "@/contexts/ServicesContext";
import { useCopyText } from "@/hooks/useCopyText";
import { useShareText } from "@/hooks/useShareText";
import { buildInviteText } from "./inviteText";

const COPY_CONFIRMATION = "Invite copied. Paste it in a message to one friend.";

interface InviteSharing {
  shareInvite(invite: Invite): void;
  copyInvite(invite: Invite): void;
}

export function useInviteSharing(tripName: string): InviteSharing {
  const { publicUrl } = useServices();
  const shareText = useShareText();
  const copyText = useCopyText();
  const buildText = (invite: Invite): string =>
    buildInviteText(invite, { tripName, publicUrl, nowMs: Date.now() });
  return {
    shareInvite: invite => shareText(buildText(invite), COPY_CONFIRMATION),
    copyInvite: invite => copyText(buildText(invite), COPY_CONFIRMATION),
  };
}
