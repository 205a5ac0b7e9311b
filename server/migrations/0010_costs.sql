CREATE TABLE "expenses" (
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edit_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"paid_by" uuid NOT NULL,
	"split" jsonb NOT NULL,
	CONSTRAINT "expenses_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"edit_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "payments_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "currency" text DEFAULT 'USD' NOT NULL;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "expenses_trip_id_stamp" ON "expenses" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "payments_trip_id_stamp" ON "payments" USING btree ("trip_id","stamp");