// The tables and relations available to Drizzle's relational queries.
import { relations } from "drizzle-orm";
import { messages } from "../chat/models";
import { gearItems } from "../gear/models";
import { invites } from "../invites/models";
import { entries } from "../lotteryEntries/models";
import { memberships } from "../members/models";
import { permits } from "../permits/models";
import { profiles } from "../profiles/models";
import { tripPermits } from "../tripPermits/models";
import { trips } from "../trips/models";

export const schema = {
  entries,
  gearItems,
  invites,
  memberships,
  messages,
  permits,
  profiles,
  tripPermits,
  trips,
  tripRelations: relations(trips, ({ many }) => ({
    entries: many(entries),
    gearItems: many(gearItems),
    invites: many(invites),
    memberships: many(memberships),
    messages: many(messages),
    tripPermits: many(tripPermits),
  })),
  entryRelations: relations(entries, ({ one }) => ({
    trip: one(trips, { fields: [entries.tripId], references: [trips.id] }),
  })),
  gearItemRelations: relations(gearItems, ({ one }) => ({
    trip: one(trips, { fields: [gearItems.tripId], references: [trips.id] }),
  })),
  inviteRelations: relations(invites, ({ one }) => ({
    trip: one(trips, { fields: [invites.tripId], references: [trips.id] }),
  })),
  membershipRelations: relations(memberships, ({ one }) => ({
    trip: one(trips, { fields: [memberships.tripId], references: [trips.id] }),
    profile: one(profiles, { fields: [memberships.userId], references: [profiles.id] }),
    invite: one(invites, { fields: [memberships.inviteId], references: [invites.id] }),
  })),
  messageRelations: relations(messages, ({ one }) => ({
    trip: one(trips, { fields: [messages.tripId], references: [trips.id] }),
  })),
  tripPermitRelations: relations(tripPermits, ({ one }) => ({
    trip: one(trips, { fields: [tripPermits.tripId], references: [trips.id] }),
    permit: one(permits, { fields: [tripPermits.permitId], references: [permits.id] }),
  })),
};
