import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { buildLinkAnswerPath } from "@trailmuster/contract/groupLinks";
import type { TripPreview } from "@trailmuster/contract/tripPreview";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { TRIP_TYPE_DETAILS } from "@/core/tripTypes";
import { useApi } from "@/hooks/useApi";
import { fetchLinkPreview } from "@/services/api/groupLinks";
import { AuthLayout } from "../auth/AuthLayout";
import { LinkInvitation } from "./LinkInvitation";
import { LinkStatus } from "./LinkStatus";

export function useLinkPreview(token: string): UseQueryResult<TripPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ["linkPreview", token],
    queryFn: () => fetchLinkPreview(api, token),
    // Each request for an unknown link counts toward the server's limit on guesses.
    refetchOnWindowFocus: false,
  });
}

interface SignedOutLinkProps {
  token: string;
  /** Goes on to Sign In, after which the app opens `path`. */
  onContinue(path: string): void;
}

/** Shows a group link's trip before sign-in, where the app opens in place of the server's page. */
export function SignedOutLink({ token, onContinue }: SignedOutLinkProps): ReactNode {
  const previewQuery = useLinkPreview(token);
  const preview = previewQuery.data;
  return (
    <AuthLayout
      landscape={TRIP_TYPE_DETAILS[preview?.type ?? "other"].landscape}
      footer={
        <Button
          variant="text"
          compact
          label="Just sign in"
          onPress={() => onContinue("/app/trips")}
        />
      }
    >
      {preview ? (
        <LinkInvitation
          preview={preview}
          onAnswer={rsvp => onContinue(buildLinkAnswerPath(token, rsvp))}
        />
      ) : (
        <LinkStatus request={previewQuery} />
      )}
    </AuthLayout>
  );
}
