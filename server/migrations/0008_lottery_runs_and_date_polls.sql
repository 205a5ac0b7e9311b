CREATE TABLE "date_options" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL
);--> statement-breakpoint
CREATE TABLE "date_votes" (
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"option_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "date_votes_trip_id_option_id_member_id_pk" PRIMARY KEY("trip_id","option_id","member_id")
);--> statement-breakpoint
DROP INDEX "alerts_key";--> statement-breakpoint
ALTER TABLE "lottery_windows" DROP CONSTRAINT "lottery_windows_permit_id_opens_at_pk";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "key" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "window_id" text;--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "trip_id" uuid;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD COLUMN "id" text;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD COLUMN "provider_id" text;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD COLUMN "name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD COLUMN "listed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD COLUMN "first_listed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "window_id" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "requested_dates" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "won_date" date;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "group_size" integer;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "recorded_at" timestamp(3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "watch_items" ADD COLUMN "window_ids" text[];--> statement-breakpoint
ALTER TABLE "date_options" ADD CONSTRAINT "date_options_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "date_votes" ADD CONSTRAINT "date_votes_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "date_options_trip_id_stamp" ON "date_options" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "lottery_windows_permit_id_opens_at" ON "lottery_windows" USING btree ("permit_id","opens_at");--> statement-breakpoint
-- A stored window was identified by its opening time, which becomes its id.
UPDATE "lottery_windows" SET "id" = to_char("opens_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');--> statement-breakpoint
ALTER TABLE "lottery_windows" ALTER COLUMN "id" SET NOT NULL;--> statement-breakpoint
UPDATE "entries" SET "window_id" = to_char("window_opens_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), "recorded_at" = to_timestamp("stamp" / 1000.0);--> statement-breakpoint
UPDATE "alerts" SET "key" = concat_ws('/', "permit_id", "kind",
	CASE WHEN "kind" <> 'accept' THEN to_char("opens_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') END,
	CASE WHEN "kind" IN ('accept', 'closing') THEN to_char("expires_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') END);--> statement-breakpoint
-- One accept-by date could be alerted under two windows. Both rows are kept.
UPDATE "alerts" SET "key" = "key" || '/' || "id" WHERE "kind" = 'accept' AND EXISTS (
	SELECT FROM "alerts" AS "other"
	WHERE "other"."user_id" = "alerts"."user_id" AND "other"."key" = "alerts"."key" AND "other"."id" < "alerts"."id");--> statement-breakpoint
ALTER TABLE "alerts" ALTER COLUMN "key" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "lottery_windows" ADD CONSTRAINT "lottery_windows_permit_id_id_pk" PRIMARY KEY("permit_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_key" ON "alerts" USING btree ("permit_id","user_id","key");--> statement-breakpoint
-- Expires the catalogue, because only a refetch adds common names and state codes to "search_text".
UPDATE "permit_source_events" SET "occurred_at" = "occurred_at" - interval '24 hours' WHERE "name" = 'catalogueFetched';
