CREATE TABLE "group_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"trip_id" uuid,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"is_revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "group_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "deleted_trip_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "guest_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "recipient_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "first_created_by" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "has_departed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "host_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "guest_name" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "pays_own_way" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "guest_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "rsvp" text DEFAULT 'going' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "food_needs" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "emergency_contact" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "pay_to" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "group_links" ADD CONSTRAINT "group_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_links_trip_id" ON "group_links" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "invites_recipient_id" ON "invites" USING btree ("recipient_id") WHERE "invites"."recipient_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_guest_id" ON "memberships" USING btree ("id") WHERE "memberships"."host_id" is not null;--> statement-breakpoint
-- Whoever created the trip, or spent a code other than the one they declined, has joined before.
UPDATE "memberships" SET "has_departed" = true
WHERE "status" <> 'joined' AND (
  EXISTS (SELECT FROM "trips" WHERE "trips"."id" = "memberships"."trip_id" AND "trips"."created_by" = "memberships"."user_id")
  OR EXISTS (
    SELECT FROM "invites"
    WHERE "invites"."trip_id" = "memberships"."trip_id" AND "invites"."used_by" = "memberships"."id"
      AND NOT ("memberships"."status" = 'declined' AND "invites"."id" = "memberships"."invite_id")
  )
);
