CREATE TABLE "news_cursors" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"important_stamp" bigint NOT NULL,
	"catch_up_stamp" bigint NOT NULL,
	"catch_up_at" timestamp(3) with time zone,
	"reminded_start_date" date,
	CONSTRAINT "news_cursors_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trip_id" uuid,
	"kind" text NOT NULL,
	"key" text,
	"title" text NOT NULL,
	"lines" text[] DEFAULT '{}' NOT NULL,
	"source" jsonb,
	"path" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp(3) with time zone,
	"is_claimed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_levels" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"level" text NOT NULL,
	CONSTRAINT "notification_levels_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "news_checks" (
	"trip_id" uuid NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "news_checks_trip_id_pk" PRIMARY KEY("trip_id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "email_trip_news" boolean;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "inbox_seen_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "news_cursors" ADD CONSTRAINT "news_cursors_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_cursors" ADD CONSTRAINT "news_cursors_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_levels" ADD CONSTRAINT "notification_levels_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_levels" ADD CONSTRAINT "notification_levels_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_checks" ADD CONSTRAINT "news_checks_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "news_cursors_user_id" ON "news_cursors" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_key" ON "notices" USING btree ("user_id","key") WHERE "notices"."key" is not null;--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notices_trip_id" ON "notices" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "notices_next_attempt_at" ON "notices" USING btree ((kind in ('catchUp', 'packing', 'reminder')),"next_attempt_at") WHERE "notices"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "notification_levels_user_id" ON "notification_levels" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "news_checks_due_at" ON "news_checks" USING btree ("due_at");--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_unsubscribe_token_unique" UNIQUE("unsubscribe_token");--> statement-breakpoint
-- Nobody is told of what happened before this release.
INSERT INTO "news_cursors" ("trip_id", "user_id", "important_stamp", "catch_up_stamp")
SELECT "trips"."id", "profiles"."id", "trips"."latest_stamp", "trips"."latest_stamp"
FROM "memberships"
JOIN "trips" ON "trips"."id" = "memberships"."trip_id"
JOIN "profiles" ON "profiles"."id" = "memberships"."user_id"
WHERE "memberships"."status" = 'joined';--> statement-breakpoint
-- Each trip's first check schedules its packing reminder.
INSERT INTO "news_checks" ("trip_id", "due_at")
SELECT "id", "start_date" - 4 FROM "trips";
