import type { ReactNode } from "react";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Section } from "@/components/layout/Section";
import { usePreference } from "@/hooks/usePreference";

const UNIT_OPTIONS = [
  { value: "us", label: "US (lb, oz)" },
  { value: "metric", label: "Metric (kg, g)" },
] as const;

export function UnitsSection(): ReactNode {
  const { value, isPending, setValue } = usePreference("unitSystem");
  return (
    <Section title="Units">
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={value} onChange={setValue} />
      {isPending && <PendingMark />}
    </Section>
  );
}
