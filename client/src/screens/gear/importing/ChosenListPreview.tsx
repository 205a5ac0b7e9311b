import type { ReactNode } from "react";
import { useTrip } from "@/hooks/useTrips";
import { buildStarterItems } from "../starterLists/starterLists";
import { FilePreview } from "./FilePreview";
import { ImportPreview, type ImportTarget } from "./ImportPreview";
import type { ChosenList } from "./importSources";
import { PreviewFailure, PreviewSkeleton } from "./PreviewStates";
import { buildCopiedItems } from "./tripCopy";

interface PreviewProps {
  target: ImportTarget;
  onChangeList(): void;
}

function TripPreview({
  tripId,
  target,
  onChangeList,
}: PreviewProps & { tripId: string }): ReactNode {
  const tripState = useTrip(tripId);
  if (tripState.status === "loading") return <PreviewSkeleton />;
  if (tripState.status === "unavailable") {
    return (
      <PreviewFailure
        title="Trip unavailable"
        message={tripState.message}
        onChangeList={onChangeList}
      />
    );
  }
  const items = buildCopiedItems(tripState.view.gear);
  if (items.length === 0) {
    return (
      <PreviewFailure
        title="Nothing to copy"
        message="That trip has no gear."
        onChangeList={onChangeList}
      />
    );
  }
  // Ticks and fixes are by position, so they restart if that trip's crew adds or deletes an item.
  return <ImportPreview key={items.length} list={{ items }} target={target} />;
}

export function ChosenListPreview({
  list,
  ...props
}: PreviewProps & { list: ChosenList }): ReactNode {
  if (list.source === "trip") return <TripPreview {...props} tripId={list.tripId} />;
  if (list.source === "file") return <FilePreview {...props} bytes={list.bytes} />;
  return <ImportPreview list={{ items: buildStarterItems(list.tripType) }} target={props.target} />;
}
