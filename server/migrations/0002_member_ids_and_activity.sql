CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" jsonb NOT NULL,
	"created_stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stamp_gaps" (
	"trip_id" uuid NOT NULL,
	"start_stamp" bigint NOT NULL,
	"end_stamp" bigint NOT NULL,
	CONSTRAINT "stamp_gaps_trip_id_end_stamp_pk" PRIMARY KEY("trip_id","end_stamp")
);
--> statement-breakpoint
ALTER TABLE "memberships" DROP CONSTRAINT "memberships_pkey";--> statement-breakpoint
-- Every stored reference to a person is a user id, which this makes a member id too.
UPDATE "memberships" SET "id" = "user_id";--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "memberships" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_trip_id_id_pk" PRIMARY KEY("trip_id","id");--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "member_id" uuid;--> statement-breakpoint
UPDATE "entries" SET "member_id" = "user_id";--> statement-breakpoint
ALTER TABLE "entries" ALTER COLUMN "member_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_gaps" ADD CONSTRAINT "stamp_gaps_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_trip_id_stamp" ON "activities" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "activities_trip_id_created_stamp" ON "activities" USING btree ("trip_id","created_stamp");--> statement-breakpoint
CREATE INDEX "stamp_gaps_end_stamp" ON "stamp_gaps" USING btree ("end_stamp");