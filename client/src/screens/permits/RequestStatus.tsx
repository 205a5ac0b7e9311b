import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import syncIcon from "@iconify-icons/mdi/sync";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Banner } from "@/components/feedback/Banner";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import type { PermitRequest } from "./usePermitRequest";

const FAILURE_MESSAGE = "Couldn't reach permit data.";

/** Reports a failing `request` above saved data. */
export function RequestBanner({ request }: { request: PermitRequest }): ReactNode {
  if (request.state === "retrying") {
    return <Banner icon={syncIcon} message={`${FAILURE_MESSAGE} Retrying…`} />;
  }
  if (request.state !== "failed") return null;
  return (
    <Banner
      icon={alertIcon}
      tint="red"
      message={request.refusal?.message ?? FAILURE_MESSAGE}
      action={{ label: "Retry", onPress: request.refetch }}
    />
  );
}

/** Fills the screen until `request` has loaded, when there is no saved data to show. */
export function RequestPlaceholder({ request }: { request: PermitRequest }): ReactNode {
  if (request.state === "offline") {
    return (
      <EmptyState
        landscape="alpine"
        title="Not saved on this device"
        message="You're offline. This will load as soon as you have a connection."
      />
    );
  }
  if (request.state === "failed") {
    return (
      <EmptyState
        landscape="canyon"
        title={FAILURE_MESSAGE}
        message={request.refusal?.message ?? "Recreation.gov may be down. Try again in a moment."}
      >
        <Button label="Retry" onPress={request.refetch} />
      </EmptyState>
    );
  }
  return (
    <>
      <RequestBanner request={request} />
      <SkeletonList />
    </>
  );
}
