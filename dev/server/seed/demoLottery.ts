import type { DateAnswer } from "@trailmuster/contract/datePolls";
import type { LotteryEntryFields } from "@trailmuster/contract/lotteryEntries";
import { DEMO_NAMES, type DemoName } from "./demoUsers";
import { getDateInDays, type SeededTrip } from "./seededTrip";

interface DemoEntry extends Partial<LotteryEntryFields> {
  applicant: DemoName;
  requestedDays?: number[];
  wonDay?: number;
  acceptInDays?: number;
}

export interface DemoPermit {
  /** The id of a sample permit. */
  permitId: string;
  isChosen?: boolean;
  entries: DemoEntry[];
}

export interface DemoDateOption {
  firstDay: number;
  lastDay: number;
  answers: Partial<Record<DemoName, DateAnswer>>;
}

export async function addPermit(
  { crew, organizer, path, getDate }: SeededTrip,
  { permitId, isChosen, entries }: DemoPermit,
): Promise<void> {
  const permitPath = `${path}/permits/${permitId}`;
  await crew[organizer].put(permitPath, {});
  for (const { applicant, requestedDays = [], wonDay, acceptInDays, ...fields } of entries) {
    await crew[applicant].put(`${permitPath}/entry`, {
      ...fields,
      requestedDates: requestedDays.map(getDate),
      wonDate: wonDay === undefined ? null : getDate(wonDay),
      acceptBy: acceptInDays === undefined ? null : getDateInDays(acceptInDays),
    });
  }
  if (isChosen) await crew[organizer].patch(path, { chosenPermitId: permitId });
}

export async function addDateOption(
  { crew, organizer, getDate, addRecord }: SeededTrip,
  { firstDay, lastDay, answers }: DemoDateOption,
): Promise<void> {
  const dates = { startDate: getDate(firstDay), endDate: getDate(lastDay) };
  const optionPath = await addRecord(organizer, "date-options", dates);
  for (const name of DEMO_NAMES.filter(candidate => candidate in answers)) {
    await crew[name].put(`${optionPath}/vote`, { answer: answers[name] });
  }
}
