import { ApiError } from "@trailmuster/contract/errors";
import { LINK_PAGE_TEXTS } from "@trailmuster/contract/groupLinks";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { getErrorMessage } from "@/core/errorMessage";
import { AuthHeading } from "../auth/AuthHeading";

/** True if the server said that a link or code is unknown or has ended. */
export function isEndedInviteError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 404 || error.status === 410);
}

interface LinkStatusProps {
  request: { error: Error | null; isFetching: boolean; refetch(): void };
}

/** Stands in for the trip while a link is loading, or says why it has not loaded. */
export function LinkStatus({
  request: { error, isFetching, refetch },
}: LinkStatusProps): ReactNode {
  if (!error || isFetching) return <SkeletonList />;
  if (isEndedInviteError(error)) {
    return <AuthHeading title={LINK_PAGE_TEXTS.unavailableTitle} message={error.message} />;
  }
  return (
    <>
      <AuthHeading title="Couldn't open the link" message={getErrorMessage(error)} />
      <Button label="Retry" onPress={refetch} />
    </>
  );
}
