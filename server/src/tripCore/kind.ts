import type { KindName, RecordOf } from "@trailmuster/contract/kinds";
import type { Member } from "@trailmuster/contract/members";
import type { SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Executor } from "../database/connection";
import type { MembershipRow, TripRow } from "./models";
import type { LockedTrip } from "./tripTransaction";

/** A table with `tripRecordColumns`. */
export type RecordTable = PgTable & { tripId: PgColumn; stamp: PgColumn };

export interface Departure {
  member: MembershipRow;
  cause: "left" | "removed" | "accountDeleted";
  /** The member who caused it. */
  actorId: string;
}

/** One section of the mail that goes out three days before a trip. */
export interface OpenItemList {
  /** Such as "To pack". A guest's section appends "for Sam". */
  heading: string;
  /** The screen that shows the items. */
  path: string;
  /** `memberIds` have yet to finish the item. */
  items: { text: string; memberIds: string[] }[];
}

/** Sent once to each of `memberIds`, or to a guest's host, between its two times. */
export interface Reminder {
  /** Unique within the kind. A reminder with a new key is sent again. */
  key: string;
  memberIds: string[];
  dueAtMs: number;
  expiresAtMs: number;
  /** Follows the trip's name. Like `lines` it is stored, so it names nobody. */
  title: string;
  lines: string[];
  path: string;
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
  /**
   * Each person's own lines, by member id, in the notice of `departure`, or of the trip's deletion
   * if it is null. It runs before either changes anything. Everyone with a line is told.
   */
  listStatementLines?(
    trip: LockedTrip,
    departure: Departure | null,
  ): Promise<ReadonlyMap<string, string[]>>;
  listOpenItems?(executor: Executor, tripId: string, goingIds: string[]): Promise<OpenItemList>;
  /** Read after the trip's writes and again at sending, so a reminder ends by being left out. */
  listReminders?(executor: Executor, trip: TripRow, members: Member[]): Promise<Reminder[]>;
  /** The rows of "Download my data". In `filter`, `memberships` is the person's row in that trip. */
  dataExport: {
    key: string;
    /** A row that changed after the person left loses only its `note`. By default it keeps only ids. */
    includesLaterChanges?: true;
    /** Returns what such a row says about `memberId` alone, which it keeps beside its ids. */
    getOwnFields?(record: RecordOf<Name>, memberId: string): object | undefined;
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
