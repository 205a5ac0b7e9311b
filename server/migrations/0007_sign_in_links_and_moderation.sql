CREATE TABLE "deleted_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"redeemer_hash" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "is_delivered" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "redeemer_hash" text;--> statement-breakpoint
ALTER TABLE "message_reports" ADD COLUMN "sender_user_id" uuid;--> statement-breakpoint
ALTER TABLE "message_reports" ADD COLUMN "reason" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "message_reports" ADD COLUMN "request_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "message_reports" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "terms_accepted_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "suspended_at" timestamp(3) with time zone;--> statement-breakpoint
CREATE INDEX "sign_in_links_email_hash" ON "sign_in_links" USING btree ("email_hash");--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_sender_user_id_profiles_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "message_reports_sender_user_id" ON "message_reports" USING btree ("sender_user_id");