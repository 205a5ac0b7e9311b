CREATE TABLE "calendar_sequences" (
	"uid_hash" text PRIMARY KEY NOT NULL,
	"content_hash" text NOT NULL,
	"sequence" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_contents" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"size" integer NOT NULL,
	"is_permit" boolean NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_links" (
	"trip_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "safety_links_trip_id_member_id_pk" PRIMARY KEY("trip_id","member_id"),
	CONSTRAINT "safety_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "safety_plans" (
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"contact_name" text NOT NULL,
	"who_to_call" text NOT NULL,
	"due_out_at" timestamp(3) with time zone,
	"call_for_help_at" timestamp(3) with time zone,
	"time_zone" text NOT NULL,
	"last_times_edit" jsonb,
	"checked_out_at" timestamp(3) with time zone,
	"checked_out_by" uuid,
	"created_by" uuid NOT NULL,
	CONSTRAINT "safety_plans_trip_id_pk" PRIMARY KEY("trip_id")
);
--> statement-breakpoint
ALTER TABLE "file_contents" ADD CONSTRAINT "file_contents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_links" ADD CONSTRAINT "safety_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_plans" ADD CONSTRAINT "safety_plans_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "files_trip_id_stamp" ON "files" USING btree ("trip_id","stamp");--> statement-breakpoint
-- Uncompressed, so that reading a slice does not read the bytes before it.
ALTER TABLE "file_contents" ALTER COLUMN "bytes" SET STORAGE EXTERNAL;
