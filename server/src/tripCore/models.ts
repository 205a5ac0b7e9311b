// The tables that every read and write of a trip checks. `trips/` and `members/` hold their rules.
import { DEFAULT_CURRENCY } from "@trailmuster/contract/currencies";
import { MEMBER_ROLES, MEMBER_STATUSES, RSVPS } from "@trailmuster/contract/members";
import { TRIP_TYPES } from "@trailmuster/contract/trips";
import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, stamp } from "../database/columns";

export const trips = pgTable("trips", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  type: text({ enum: TRIP_TYPES }).notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  datesTentative: boolean().notNull().default(false),
  chosenPermitId: text(),
  locationText: text().notNull(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  notes: text().notNull(),
  currency: text().notNull().default(DEFAULT_CURRENCY),
  planOffsetDays: bigint({ mode: "number" }).notNull().default(0),
  /** A member id. */
  organizerId: uuid().notNull(),
  /** A user id. */
  createdBy: uuid().notNull(),
  createdStamp: stamp(),
  /** The last change to this record's own fields. */
  stamp: stamp(),
  /** The last change to any record of the trip. */
  latestStamp: stamp(),
});
export type TripRow = typeof trips.$inferSelect;

/** Tombstones: they explain a 404, and stop a replayed create from restoring the trip. */
export const deletedTrips = pgTable("deleted_trips", { id: uuid().primaryKey() });

/** The columns of every table that syncs as part of a trip. */
export const tripRecordColumns = {
  tripId: uuid()
    .notNull()
    .references(() => trips.id, { onDelete: "cascade" }),
  stamp: stamp(),
};

/** The stamps that a trip skipped between two writes, exclusive. No device was ever sent one. */
export const stampGaps = pgTable(
  "stamp_gaps",
  { tripId: tripRecordColumns.tripId, startStamp: stamp(), endStamp: stamp() },
  table => [
    primaryKey({ columns: [table.tripId, table.endStamp] }),
    index("stamp_gaps_end_stamp").on(table.endStamp),
  ],
);

/** When `news/` next has to look at each trip. Every write brings it forward. */
export const newsChecks = pgTable(
  "news_checks",
  { tripId: tripRecordColumns.tripId, dueAt: instant().notNull() },
  table => [primaryKey({ columns: [table.tripId] }), index("news_checks_due_at").on(table.dueAt)],
);

export const memberships = pgTable(
  "memberships",
  {
    id: uuid().notNull(),
    ...tripRecordColumns,
    // No foreign key: the tombstone outlives a deleted account, so that devices learn of it.
    userId: uuid(),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    joinedAt: instant(),
    inviteId: uuid(),
    /** When the organizer last removed the user. Invites created earlier do not admit them. */
    removedStamp: stamp().default(0),
    hasDeparted: boolean().notNull().default(false),
    hostId: uuid(),
    guestName: text(),
    paysOwnWay: boolean().notNull().default(false),
    /**
     * `Actor.guestIds`, derived by `refreshGuestIds`. It is stored because a query that waited for
     * the trip's lock re-reads only the rows that it locked, so a subquery would be stale.
     */
    guestIds: uuid().array().notNull().default([]),
    rsvp: text({ enum: RSVPS }).notNull().default("going"),
    phone: text().notNull().default(""),
    foodNeeds: text().notNull().default(""),
    emergencyContact: text().notNull().default(""),
    payTo: text().notNull().default(""),
  },
  table => [
    primaryKey({ columns: [table.tripId, table.id] }),
    uniqueIndex("memberships_trip_id_user_id").on(table.tripId, table.userId),
    index("memberships_user_id").on(table.userId),
    uniqueIndex("memberships_guest_id").on(table.id).where(isNotNull(table.hostId)),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
