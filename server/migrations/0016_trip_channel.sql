CREATE TABLE "trip_channel" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO "trip_channel" VALUES (gen_random_uuid());
