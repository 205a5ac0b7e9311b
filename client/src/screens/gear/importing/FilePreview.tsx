import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import { useMutation, useQuery } from "@tanstack/react-query";
import { ApiError } from "@trailmuster/contract/errors";
import type { GearListOptions, GearListPreview } from "@trailmuster/contract/gearLists";
import { WEIGHT_UNITS } from "@trailmuster/contract/weight";
import { type ReactNode, useId, useState } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Banner } from "@/components/feedback/Banner";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { previewGearList } from "@/services/api/gearLists";
import { ColumnsSection } from "./ColumnsSection";
import { ImportPreview, type ImportTarget } from "./ImportPreview";
import { PreviewFailure, PreviewSkeleton } from "./PreviewStates";

const UNIT_OPTIONS = WEIGHT_UNITS.map(unit => ({ value: unit, label: unit }));

interface FilePreviewProps {
  /** Must not change while mounted. */
  bytes: ArrayBuffer;
  target: ImportTarget;
}

/** A preview, and the options that gave it. */
interface Reading {
  options: GearListOptions;
  preview: GearListPreview;
}

function canRetry(error: Error): boolean {
  return !(error instanceof ApiError && [400, 413].includes(error.status));
}

/** Keeps the last preview, with its ticks and fixes, while a change is pending or if it fails. */
function AdjustablePreview({
  bytes,
  target,
  firstPreview,
}: FilePreviewProps & { firstPreview: GearListPreview }): ReactNode {
  const api = useApi();
  const [reading, setReading] = useState<Reading>({ options: {}, preview: firstPreview });
  const request = useMutation({
    mutationFn: (options: GearListOptions) => previewGearList(api, bytes, options),
  });
  const { preview } = reading;
  const options = request.isPending ? request.variables : reading.options;

  function requestPreview(newOptions: GearListOptions): void {
    // Only the latest call's callback runs, so a slow reply cannot replace a newer one.
    request.mutate(newOptions, {
      onSuccess: newPreview => setReading({ options: newOptions, preview: newPreview }),
    });
  }

  function getBlockedLabel(): string | undefined {
    if (request.isPending) return "Reading the list…";
    return preview.needsUnit ? "Choose a unit first" : undefined;
  }

  return (
    <>
      {request.isError && (
        <Banner
          fullWidth
          tint="red"
          icon={alertIcon}
          message={`That change wasn't made. ${getErrorMessage(request.error)}`}
          action={
            canRetry(request.error)
              ? { label: "Retry", onPress: () => requestPreview(request.variables) }
              : undefined
          }
        />
      )}
      <ImportPreview
        key={preview.sheet}
        list={preview}
        target={target}
        blockedLabel={getBlockedLabel()}
      >
        {preview.sheet !== null && preview.sheets.length > 1 && (
          <Section title="Sheet">
            <SegmentedControl
              label="Sheet"
              options={preview.sheets.map(sheet => ({ value: sheet, label: sheet }))}
              value={options.sheet ?? preview.sheet}
              onChange={sheet =>
                requestPreview(sheet === preview.sheet ? reading.options : { sheet })
              }
            />
          </Section>
        )}
        {(preview.needsUnit || options.unit) && (
          <Card padded>
            <Text weight="semibold">What unit are the weights in?</Text>
            <Text variant="small" color="quiet">
              The list doesn't say. Choose one, then check the weights below.
            </Text>
            <SegmentedControl
              label="Weight unit"
              options={UNIT_OPTIONS}
              value={options.unit}
              onChange={unit => requestPreview({ ...options, unit })}
            />
          </Card>
        )}
        <ColumnsSection
          preview={{ ...preview, hasHeader: options.hasHeader ?? preview.hasHeader }}
          disabled={request.isPending}
          onChange={change => requestPreview({ ...options, ...change })}
        />
      </ImportPreview>
    </>
  );
}

export function FilePreview({
  onChangeList,
  ...props
}: FilePreviewProps & { onChangeList(): void }): ReactNode {
  const api = useApi();
  const fileId = useId();
  const { data, error, refetch } = useQuery({
    queryKey: ["gearListPreview", fileId],
    queryFn: () => previewGearList(api, props.bytes, {}),
    staleTime: Number.POSITIVE_INFINITY,
  });

  if (error) {
    return (
      <PreviewFailure
        title="Couldn't read this list"
        message={getErrorMessage(error)}
        onRetry={canRetry(error) ? refetch : undefined}
        onChangeList={onChangeList}
      />
    );
  }
  return data ? <AdjustablePreview {...props} firstPreview={data} /> : <PreviewSkeleton />;
}
