import { type Atom, atom, useAtomValue } from "jotai";
import { useEngine } from "@/contexts/SessionContext";
import { assignInitials } from "@/core/initials";
import type { TripView } from "@/sync/views";

type ViewAtom = Atom<TripView | undefined>;
type InitialsAtom = Atom<ReadonlyMap<string, string>>;

// Every avatar of a trip shares one atom, which changes only with the trip's members.
const initialsAtoms = new WeakMap<ViewAtom, InitialsAtom>();

function getInitialsAtom(viewAtom: ViewAtom): InitialsAtom {
  const existingAtom = initialsAtoms.get(viewAtom);
  if (existingAtom) return existingAtom;
  const membersAtom = atom(get => get(viewAtom)?.members);
  const initialsAtom = atom(get => assignInitials(get(membersAtom) ?? []));
  initialsAtoms.set(viewAtom, initialsAtom);
  return initialsAtom;
}

/** Returns undefined unless the member has joined and the trip is loaded. */
export function useMemberInitials(tripId: string, memberId: string): string | undefined {
  return useAtomValue(getInitialsAtom(useEngine().selectors.getTripView(tripId))).get(memberId);
}
