import type { LotteryWindow } from "@trailmuster/contract/lottery";
import { BLANK_ENTRY } from "@trailmuster/contract/lotteryEntries";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { findCrewWindow } from "@/core/applicants";
import { useSync } from "@/hooks/useSync";
import type { CrewLottery } from "../crewLotteries";
import { WindowOptions } from "../WindowOptions";
import { listWindowChoices } from "../windowChoices";

interface WindowQuestion {
  permitId: string;
  windows: LotteryWindow[];
  windowId: string | null;
}

interface QuickApply {
  /** Records an application at once, unless it is unclear which lottery is meant. */
  recordApplication(permitId: string): void;
  windowDialog: ReactNode;
}

export function useQuickApply(tripId: string, lotteries: readonly CrewLottery[]): QuickApply {
  const { submit } = useSync();
  const [question, setQuestion] = useState<WindowQuestion | null>(null);
  const closeDialog = (): void => setQuestion(null);

  function saveApplication(permitId: string, windowId: string | null | undefined): void {
    closeDialog();
    const { windowOpensAt, ...blankFields } = BLANK_ENTRY;
    const recordedAt = new Date().toISOString();
    submit({
      type: "entry.save",
      tripId,
      permitId,
      fields: { ...blankFields, windowId, recordedAt, keepExisting: true },
    });
  }

  function recordApplication(permitId: string): void {
    const lottery = lotteries.find(({ link }) => link.permitId === permitId);
    const choices = listWindowChoices(lottery?.windows ?? [], "applied", Date.now());
    // Someone who records late may mean the crew's run, although its results are out.
    const crewWindow = findCrewWindow(lottery?.applicants ?? []);
    const windows = [...new Set(crewWindow ? [...choices, crewWindow] : choices)];
    const hasUnopenedChoice = choices.some(window => Date.parse(window.opensAt) > Date.now());
    const isAmbiguous = windows.length > 1 || windows.length > choices.length || hasUnopenedChoice;
    if (isAmbiguous) setQuestion({ permitId, windows, windowId: windows[0]?.id ?? null });
    else saveApplication(permitId, windows[0]?.id);
  }

  const windowDialog = question && (
    <Dialog
      title="Which lottery?"
      dismissLabel="Cancel"
      onDismiss={closeDialog}
      actions={
        <Button
          label="I applied"
          onPress={() => saveApplication(question.permitId, question.windowId)}
        />
      }
    >
      <WindowOptions
        windows={question.windows}
        windowId={question.windowId}
        onChange={windowId => setQuestion({ ...question, windowId })}
      />
    </Dialog>
  );
  return { recordApplication, windowDialog };
}
