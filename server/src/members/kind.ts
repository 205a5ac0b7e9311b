import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { memberLookups, toMember } from "./models";

export const memberKind = defineServerKind({
  name: "members",
  table: memberships,
  lookups: memberLookups,
  toRecord: toMember,
  onDeparture: "keep",
  onAccountDeletion: "keep",
  dataExport: { key: "memberships", filter: undefined },
});
