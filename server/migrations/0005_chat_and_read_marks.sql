CREATE TABLE "pinned_messages" (
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"message" jsonb,
	CONSTRAINT "pinned_messages_trip_id_pk" PRIMARY KEY("trip_id")
);
--> statement-breakpoint
CREATE TABLE "read_marks" (
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"chat_stamp" bigint NOT NULL,
	"activity_stamp" bigint NOT NULL,
	"opened_at" timestamp(3) with time zone,
	CONSTRAINT "read_marks_trip_id_user_id_pk" PRIMARY KEY("trip_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_to_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "quote" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mention_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mentions_everyone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reactions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "pinned_messages" ADD CONSTRAINT "pinned_messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "read_marks_user_id" ON "read_marks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_reply_to_id" ON "messages" USING btree ("reply_to_id") WHERE "messages"."reply_to_id" is not null;--> statement-breakpoint
-- A member has read up to their own last message. Their devices send any later mark that they hold.
INSERT INTO "read_marks" ("trip_id", "user_id", "chat_stamp", "activity_stamp")
SELECT "memberships"."trip_id", "profiles"."id", max("messages"."created_stamp"), 0
FROM "messages"
JOIN "memberships" ON "memberships"."trip_id" = "messages"."trip_id" AND "memberships"."id" = "messages"."sender_id"
JOIN "profiles" ON "profiles"."id" = "memberships"."user_id"
GROUP BY "memberships"."trip_id", "profiles"."id";
