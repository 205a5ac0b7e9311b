import type { KindName, RecordOf } from "@trailmuster/contract/kinds";
import type { SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { MembershipRow } from "./models";
import type { LockedTrip } from "./tripTransaction";

/** A table with `tripRecordColumns`. */
export type RecordTable = PgTable & { tripId: PgColumn; stamp: PgColumn };

export interface Departure {
  member: MembershipRow;
  cause: "left" | "removed" | "accountDeleted";
  /** The member who caused it. */
  actorId: string;
}

/** How the server stores a kind of record, and what happens to it when a person goes. */
export interface ServerKind<
  Name extends KindName,
  Table extends RecordTable = RecordTable,
  Lookups extends object = object,
> {
  name: Name;
  table: Table;
  /** Values from other tables, as subqueries. */
  lookups?: { [Key in keyof Lookups]: SQL<Lookups[Key]> };
  toRecord(row: Table["$inferSelect"] & NoInfer<Lookups>): RecordOf<Name>;
  /** Narrows the rows of a first fetch, which needs no tombstones and no old pages. */
  firstFetchFilter?: SQL;
  /** Runs when a member leaves, is removed or deletes their account. */
  onDeparture: "keep" | ((trip: LockedTrip, departure: Departure) => Promise<void>);
  /** Runs before `onDeparture`, in every trip that the account was ever on. */
  onAccountDeletion: "keep" | ((trip: LockedTrip, member: MembershipRow) => Promise<void>);
  /** The rows of "Download my data". In `filter`, `memberships` is the person's row in that trip. */
  dataExport: {
    key: string;
    filter: SQL | undefined;
    /** Replaces the fields that hold other people's content. */
    redactedFields?: Partial<RecordOf<Name>>;
  };
}

export function defineServerKind<
  Name extends KindName,
  Table extends RecordTable,
  Lookups extends object = object,
>(kind: ServerKind<Name, Table, Lookups>): ServerKind<Name> {
  return kind;
}
