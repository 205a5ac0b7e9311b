ALTER TABLE "trips" ADD COLUMN "dates_tentative" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "chosen_permit_id" text;