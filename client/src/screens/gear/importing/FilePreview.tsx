import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { ApiError } from "@trailmuster/contract/errors";
import { WEIGHT_UNITS, type WeightUnit } from "@trailmuster/contract/weight";
import { type ReactNode, useId, useState } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { previewGearList } from "@/services/api/gearLists";
import { ImportPreview, type ImportTarget } from "./ImportPreview";
import { PreviewFailure, PreviewSkeleton } from "./PreviewStates";

const UNIT_OPTIONS = WEIGHT_UNITS.map(unit => ({ value: unit, label: unit }));

interface FilePreviewProps {
  /** Must not change while mounted. */
  bytes: ArrayBuffer;
  target: ImportTarget;
  onChangeList(): void;
}

export function FilePreview({ bytes, target, onChangeList }: FilePreviewProps): ReactNode {
  const api = useApi();
  const fileId = useId();
  const [unit, setUnit] = useState<WeightUnit>();
  const {
    data: preview,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ["gearListPreview", fileId, unit],
    queryFn: () => previewGearList(api, bytes, unit),
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
  });

  if (error) {
    const isFileRefused = error instanceof ApiError && [400, 413].includes(error.status);
    return (
      <PreviewFailure
        title="Couldn't read this list"
        message={getErrorMessage(error)}
        onRetry={isFileRefused ? undefined : refetch}
        onChangeList={onChangeList}
      />
    );
  }
  if (!preview) return <PreviewSkeleton />;
  return (
    <ImportPreview
      list={preview}
      target={target}
      isAwaitingUnit={preview.needsUnit || isPlaceholderData}
    >
      {(preview.needsUnit || unit) && (
        <Card padded>
          <Text weight="semibold">What unit are the weights in?</Text>
          <Text variant="small" color="quiet">
            The list doesn't say. Choose one, then check the weights below.
          </Text>
          <SegmentedControl
            label="Weight unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={setUnit}
          />
        </Card>
      )}
      {preview.ignoredColumns.length > 0 && (
        <Text variant="small" color="quiet">
          {`Columns left out: ${preview.ignoredColumns.join(", ")}`}
        </Text>
      )}
    </ImportPreview>
  );
}
