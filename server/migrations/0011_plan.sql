CREATE TABLE "plan_items" (
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"time" text,
	"note" text NOT NULL,
	"member_ids" uuid[] NOT NULL,
	CONSTRAINT "plan_items_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"assignee_id" uuid,
	"everyone" boolean NOT NULL,
	"due_date" date,
	"done" boolean NOT NULL,
	"done_by" uuid[] NOT NULL,
	CONSTRAINT "tasks_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"seats" integer NOT NULL,
	"driver_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"note" text NOT NULL,
	"rider_ids" uuid[] NOT NULL,
	CONSTRAINT "vehicles_trip_id_id_pk" PRIMARY KEY("trip_id","id")
);
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "plan_offset_days" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plan_items_trip_id_stamp" ON "plan_items" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "tasks_trip_id_stamp" ON "tasks" USING btree ("trip_id","stamp");--> statement-breakpoint
CREATE INDEX "vehicles_trip_id_stamp" ON "vehicles" USING btree ("trip_id","stamp");