import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { eraseGuestNames } from "./accountChanges";
import { memberLookups, toMember } from "./models";

export const memberKind = defineServerKind({
  name: "members",
  table: memberships,
  lookups: memberLookups,
  toRecord: toMember,
  onDeparture: "keep",
  onAccountDeletion: eraseGuestNames,
  dataExport: { key: "memberships", filter: undefined },
});
