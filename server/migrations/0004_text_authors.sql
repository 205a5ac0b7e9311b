CREATE TABLE "text_authors" (
	"trip_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"field" text NOT NULL,
	"author_id" uuid NOT NULL,
	CONSTRAINT "text_authors_trip_id_record_id_field_pk" PRIMARY KEY("trip_id","record_id","field")
);
--> statement-breakpoint
ALTER TABLE "text_authors" ADD CONSTRAINT "text_authors_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;