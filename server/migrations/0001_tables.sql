CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"permit_id" text NOT NULL,
	"kind" text NOT NULL,
	"opens_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"remaining_attempts" smallint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"written_at" timestamp(3) with time zone,
	"created_stamp" bigint NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"permit_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text NOT NULL,
	"accept_by" date,
	"window_opens_at" timestamp(3) with time zone,
	"deleted" boolean NOT NULL,
	CONSTRAINT "entries_trip_id_permit_id_user_id_pk" PRIMARY KEY("trip_id","permit_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"quantity" smallint NOT NULL,
	"weight_grams" double precision,
	"note" text NOT NULL,
	"assignee_id" uuid,
	"claimed_at" timestamp(3) with time zone,
	"packed" boolean NOT NULL,
	"everyone_brings" boolean NOT NULL,
	"packed_by" uuid[] NOT NULL,
	"created_by" uuid NOT NULL,
	"created_stamp" bigint NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"record_ids" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"code" text NOT NULL,
	"label" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_stamp" bigint NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"status" text NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp(3) with time zone,
	"invite_id" uuid,
	"removed_stamp" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"reporter_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	CONSTRAINT "message_reports_reporter_id_message_id_pk" PRIMARY KEY("reporter_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "lottery_windows" (
	"permit_id" text NOT NULL,
	"opens_at" timestamp(3) with time zone NOT NULL,
	"closes_at" timestamp(3) with time zone NOT NULL,
	"results_at" timestamp(3) with time zone,
	"fetched_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "lottery_windows_permit_id_opens_at_pk" PRIMARY KEY("permit_id","opens_at")
);
--> statement-breakpoint
CREATE TABLE "permit_source_events" (
	"name" text PRIMARY KEY NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"facility_name" text NOT NULL,
	"summary" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"state" text,
	"time_zone" text,
	"preview_url" text,
	"search_text" text NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	"fetched_at" timestamp(3) with time zone NOT NULL,
	"content" jsonb,
	"inactive" boolean DEFAULT false NOT NULL,
	"content_fetched_at" timestamp(3) with time zone,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photos_fetched_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "avatars" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "avatars_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"password_hash" text,
	"push_installation_id" text,
	"email_alerts" boolean DEFAULT true NOT NULL,
	"unit_system" text DEFAULT 'us' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "trip_permits" (
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"permit_id" text NOT NULL,
	"added_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "trip_permits_trip_id_permit_id_pk" PRIMARY KEY("trip_id","permit_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_trips" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"location_text" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"notes" text NOT NULL,
	"organizer_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_stamp" bigint NOT NULL,
	"stamp" bigint NOT NULL,
	"latest_stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"permit_id" text NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"last_notified_window" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "watch_items_permit_id_user_id_pk" PRIMARY KEY("permit_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_permit_id_permits_id_fk" FOREIGN KEY ("permit_id") REFERENCES "public"."permits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_profiles_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_permits" ADD CONSTRAINT "trip_permits_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_permits" ADD CONSTRAINT "trip_permits_permit_id_permits_id_fk" FOREIGN KEY ("permit_id") REFERENCES "public"."permits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_permit_id_permits_id_fk" FOREIGN KEY ("permit_id") REFERENCES "public"."permits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_key" ON "alerts" USING btree ("permit_id","user_id","kind","opens_at");--> statement-breakpoint
CREATE INDEX "alerts_user_id" ON "alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_next_attempt_at" ON "alerts" USING btree ("next_attempt_at") WHERE "alerts"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_user_id" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_trip_id_stamp" ON "messages" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "messages_trip_id_created_stamp" ON "messages" USING btree ("trip_id","created_stamp");--> statement-breakpoint
CREATE INDEX "rate_limits_subject_hash" ON "rate_limits" USING btree (split_part("key", ':', 2));--> statement-breakpoint
CREATE INDEX "entries_permit_id_user_id" ON "entries" USING btree ("permit_id","user_id");--> statement-breakpoint
CREATE INDEX "gear_items_trip_id_stamp" ON "gear_items" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "gear_items_trip_id_created_stamp" ON "gear_items" USING btree ("trip_id","created_stamp","id") WHERE not "gear_items"."deleted";--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "invites_trip_id_stamp" ON "invites" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_trip_id_user_id" ON "memberships" USING btree ("trip_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "lottery_windows_closes_at" ON "lottery_windows" USING btree ("closes_at");--> statement-breakpoint
CREATE INDEX "trip_permits_permit_id" ON "trip_permits" USING btree ("permit_id");--> statement-breakpoint
CREATE INDEX "watch_items_user_id" ON "watch_items" USING btree ("user_id");