import mutedIcon from "@iconify-icons/mdi/bell-off-outline";
import { getWindowStage } from "@trailmuster/contract/entryWindows";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Banner } from "@/components/feedback/Banner";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Card, CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import type { Applicant } from "@/core/applicants";
import { useGoBack } from "@/hooks/useGoBack";
import { useWatchlist } from "@/hooks/useSavedPermits";
import { useSync } from "@/hooks/useSync";
import type { TripView } from "@/sync/views";
import type { CrewLottery } from "./crewLotteries";
import { EntryRow } from "./EntryRow";
import { EntryForm } from "./form/EntryForm";

interface OwnEntrySectionProps {
  applicant: Applicant;
  lottery: CrewLottery;
  view: TripView;
  nowMs: number;
  /** Opens with the form, and closes the screen with it. */
  isFormOnly: boolean;
}

export function OwnEntrySection({
  applicant,
  lottery,
  view,
  nowMs,
  isFormOnly,
}: OwnEntrySectionProps): ReactNode {
  const { entry } = applicant;
  const { permitId } = lottery.link;
  const { submit } = useSync();
  const isMuted = useWatchlist().items.some(item => item.permitId === permitId && !item.notify);
  const [formMode, setFormMode] = useState<"edit" | "new" | null>(isFormOnly ? "edit" : null);
  const canApplyAgain =
    entry?.status === "lost" &&
    lottery.windows.some(
      window => window.id !== entry.windowId && getWindowStage(window, nowMs) === "open",
    );

  // In an effect, so that the form's unsaved-changes guard has unmounted.
  const closeScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isFormOnly && formMode === null) closeScreen();
  }, [isFormOnly, formMode]);

  // The entry was removed, from the menu or on another device, while its form was open.
  if (formMode === "edit" && !entry) setFormMode(null);

  function renderContent(): ReactNode {
    if (formMode) {
      return (
        <EntryForm
          lottery={lottery}
          sources={view}
          entry={formMode === "edit" ? entry : undefined}
          onClose={() => setFormMode(null)}
        />
      );
    }
    if (!entry) {
      return (
        <Card padded>
          <Text variant="small" color="quiet">
            If you applied, record it here. The crew will see it
            {isMuted ? "." : ", and you'll get an alert when results are out."}
          </Text>
          <Button label="Add my entry" onPress={() => setFormMode("new")} />
        </Card>
      );
    }
    return (
      <>
        <CardList>
          <EntryRow applicant={applicant} lottery={lottery} nowMs={nowMs} />
        </CardList>
        <Button variant="outlined" label="Update my entry" onPress={() => setFormMode("edit")} />
        {canApplyAgain && (
          <Button variant="outlined" label="I applied again" onPress={() => setFormMode("new")} />
        )}
      </>
    );
  }

  return (
    <Section title="Your entry">
      {renderContent()}
      {entry && view.pendingIds.has(permitId) && <PendingMark />}
      {isMuted && entry?.status === "applied" && (
        <Banner
          icon={mutedIcon}
          message="Your alerts for this permit are off, so you won't hear when results are out."
          action={{
            label: "Turn on",
            onPress: () => submit({ type: "watch.edit", permitId, notify: true }),
          }}
        />
      )}
    </Section>
  );
}
