import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import { useQuery } from "@tanstack/react-query";
import type { Rsvp } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { useApi } from "@/hooks/useApi";
import { checkInvite } from "@/services/api/invites";
import { isEndedInviteError } from "../groupLink/LinkStatus";
import { findGroupLink } from "../groupLink/linkPaths";
import { useLinkPreview } from "../groupLink/SignedOutLink";
import { usePendingPath } from "./usePendingPath";

const INVITE_PATH = /^\/join\/([\w-]+)/;

function InviteStatus({ error, message }: { error: Error | null; message: string }): ReactNode {
  if (isEndedInviteError(error))
    return <Banner icon={alertIcon} tint="red" message={error.message} />;
  return <Banner icon={ticketIcon} tint="blue" message={message} />;
}

function CodeBanner({ code }: { code: string }): ReactNode {
  const api = useApi();
  const { error } = useQuery({
    queryKey: ["inviteStatus", code],
    queryFn: () => checkInvite(api, code).then(() => null),
    // Each request for an unknown code counts toward the server's limit on guesses.
    refetchOnWindowFocus: false,
  });
  return (
    <InviteStatus error={error} message="You're invited to a trip. Sign in to see the invite." />
  );
}

function LinkBanner({ token, rsvp }: { token: string; rsvp: Rsvp | undefined }): ReactNode {
  const { data: preview, error } = useLinkPreview(token);
  const trip = preview ? `“${preview.tripName}”` : "the trip";
  return (
    <InviteStatus
      error={error}
      message={`Sign in to join ${trip}${rsvp === "maybe" ? " as a maybe" : ""}.`}
    />
  );
}

/** Says which invite is waiting for sign-in, or that it has ended. */
export function InviteBanner(): ReactNode {
  const [path] = usePendingPath();
  const groupLink = findGroupLink(path);
  if (groupLink) return <LinkBanner {...groupLink} />;
  const code = INVITE_PATH.exec(path)?.[1];
  return code === undefined ? null : <CodeBanner code={code} />;
}
