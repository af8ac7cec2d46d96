CREATE TYPE "public"."courier_status" AS ENUM('active', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."decline_reason" AS ENUM('too_far', 'vehicle_mismatch', 'other');--> statement-breakpoint
CREATE TYPE "public"."late_submission_kind" AS ENUM('pickup', 'proof');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_kind" AS ENUM('fee', 'cash_collected', 'store_paid', 'settlement');--> statement-breakpoint
CREATE TYPE "public"."navigation_app" AS ENUM('waze', 'google', 'apple');--> statement-breakpoint
CREATE TYPE "public"."offer_response" AS ENUM('pending', 'accepted', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."order_state" AS ENUM('offered', 'accepted', 'heading_to_store', 'at_store', 'picked_up', 'heading_to_customer', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."shift_state" AS ENUM('scheduled', 'active', 'on_break', 'ended', 'missed');--> statement-breakpoint
CREATE TYPE "public"."vehicle" AS ENUM('motorbike', 'car', 'bicycle');--> statement-breakpoint
CREATE TABLE "couriers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "couriers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"auth_user_id" text DEFAULT gen_random_uuid()::text NOT NULL,
	"full_name" text NOT NULL,
	"phone" text NOT NULL,
	"vehicle" "vehicle" NOT NULL,
	"status" "courier_status" DEFAULT 'active' NOT NULL,
	"preferred_nav" "navigation_app" DEFAULT 'google' NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "couriers_auth_user_id_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "couriers_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"auth_user_id" text PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"courier_id" uuid NOT NULL,
	"code_hmac" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emergency_alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "emergency_alerts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"courier_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"order_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "creation_requests" (
	"resource_type" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"body_hash" text NOT NULL,
	CONSTRAINT "creation_requests_resource_type_resource_id_pk" PRIMARY KEY("resource_type","resource_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"courier_id" uuid NOT NULL,
	"order_id" uuid,
	"kind" "ledger_entry_kind" NOT NULL,
	"amount" integer NOT NULL,
	"currency" char(3) NOT NULL,
	"is_manual" boolean DEFAULT false NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_automatic_has_order" CHECK ("ledger_entries"."is_manual" or "ledger_entries"."order_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"courier_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"response" "offer_response" DEFAULT 'pending' NOT NULL,
	"decline_reason" "decline_reason",
	"decline_note" text
);
--> statement-breakpoint
CREATE TABLE "late_submissions" (
	"order_id" uuid NOT NULL,
	"kind" "late_submission_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"proof_photo_key" text,
	CONSTRAINT "late_submissions_order_id_kind_pk" PRIMARY KEY("order_id","kind")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"from_state" "order_state" NOT NULL,
	"to_state" "order_state" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"distance_to_store_m" integer,
	"is_distance_override" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"zone_id" uuid NOT NULL,
	"courier_id" uuid,
	"shift_id" uuid,
	"store_name" text NOT NULL,
	"store_phone" text NOT NULL,
	"store_lat" double precision NOT NULL,
	"store_lng" double precision NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"customer_address" text NOT NULL,
	"customer_lat" double precision NOT NULL,
	"customer_lng" double precision NOT NULL,
	"pay_store_amount" integer NOT NULL,
	"collect_customer_amount" integer NOT NULL,
	"currency" char(3) NOT NULL,
	"fee" integer NOT NULL,
	"transport_mode" "vehicle" NOT NULL,
	"state" "order_state" DEFAULT 'offered' NOT NULL,
	"proof_photo_key" text,
	"delivered_at" timestamp (3) with time zone,
	"reported_unassigned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_delivered_has_proof" CHECK ("orders"."state" <> 'delivered' or "orders"."proof_photo_key" is not null),
	CONSTRAINT "orders_accepted_has_courier" CHECK ("orders"."state" in ('offered', 'cancelled') or "orders"."courier_id" is not null),
	CONSTRAINT "orders_amounts_not_negative" CHECK (least("orders"."pay_store_amount", "orders"."collect_customer_amount", "orders"."fee") >= 0)
);
--> statement-breakpoint
CREATE TABLE "breaks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shift_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "location_pings" (
	"courier_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "location_pings_courier_id_at_pk" PRIMARY KEY("courier_id","at")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shifts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"courier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"planned_start" timestamp (3) with time zone NOT NULL,
	"planned_end" timestamp (3) with time zone NOT NULL,
	"zone_ids" uuid[] NOT NULL,
	"state" "shift_state" DEFAULT 'scheduled' NOT NULL,
	"actual_start" timestamp (3) with time zone,
	"actual_end" timestamp (3) with time zone,
	CONSTRAINT "shifts_end_after_start" CHECK ("shifts"."planned_end" > "shifts"."planned_start")
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "zones_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"polygon" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_auth_user_id_couriers_auth_user_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."couriers"("auth_user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_alerts" ADD CONSTRAINT "emergency_alerts_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_alerts" ADD CONSTRAINT "emergency_alerts_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_alerts" ADD CONSTRAINT "emergency_alerts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_submissions" ADD CONSTRAINT "late_submissions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_zone_id_zones_id_fk" FOREIGN KEY ("zone_id") REFERENCES "public"."zones"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breaks" ADD CONSTRAINT "breaks_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "couriers_by_sequence" ON "couriers" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_courier" ON "sign_in_codes" USING btree ("courier_id");--> statement-breakpoint
CREATE INDEX "emergency_alerts_unhandled_by_time" ON "emergency_alerts" USING btree ("created_at") WHERE "emergency_alerts"."acknowledged_at" is null and "emergency_alerts"."escalated_at" is null;--> statement-breakpoint
CREATE INDEX "emergency_alerts_by_shift" ON "emergency_alerts" USING btree ("shift_id","sequence");--> statement-breakpoint
CREATE INDEX "emergency_alerts_by_sequence" ON "emergency_alerts" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_one_automatic_per_order_and_kind" ON "ledger_entries" USING btree ("order_id","kind") WHERE not "ledger_entries"."is_manual";--> statement-breakpoint
CREATE INDEX "ledger_entries_totals" ON "ledger_entries" USING btree ("courier_id","at","currency","kind","is_manual","amount");--> statement-breakpoint
CREATE INDEX "ledger_entries_by_courier" ON "ledger_entries" USING btree ("courier_id","sequence");--> statement-breakpoint
CREATE INDEX "ledger_entries_by_order" ON "ledger_entries" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_pending_per_courier_and_order" ON "offers" USING btree ("courier_id","order_id") WHERE "offers"."response" = 'pending';--> statement-breakpoint
CREATE INDEX "offers_by_order" ON "offers" USING btree ("order_id","courier_id");--> statement-breakpoint
CREATE UNIQUE INDEX "order_events_one_per_state" ON "order_events" USING btree ("order_id","to_state");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_in_progress_per_courier" ON "orders" USING btree ("courier_id") WHERE "orders"."state" in ('accepted', 'heading_to_store', 'at_store', 'picked_up', 'heading_to_customer');--> statement-breakpoint
CREATE INDEX "orders_unassigned_by_time" ON "orders" USING btree ("created_at") WHERE "orders"."state" = 'offered';--> statement-breakpoint
CREATE INDEX "orders_by_shift" ON "orders" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "orders_by_state" ON "orders" USING btree ("state","sequence");--> statement-breakpoint
CREATE INDEX "orders_by_sequence" ON "orders" USING btree ("sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "breaks_one_open_per_shift" ON "breaks" USING btree ("shift_id") WHERE "breaks"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "breaks_by_shift" ON "breaks" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "location_pings_by_time" ON "location_pings" USING btree ("at");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_running_per_courier" ON "shifts" USING btree ("courier_id") WHERE "shifts"."state" in ('active', 'on_break');--> statement-breakpoint
CREATE INDEX "shifts_scheduled_by_courier" ON "shifts" USING btree ("courier_id") WHERE "shifts"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "shifts_active_by_zone" ON "shifts" USING gin ("zone_ids") WITH (fastupdate=false) WHERE "shifts"."state" = 'active';--> statement-breakpoint
CREATE INDEX "shifts_by_courier" ON "shifts" USING btree ("courier_id","sequence");--> statement-breakpoint
CREATE INDEX "shifts_by_date" ON "shifts" USING btree ("date","courier_id");--> statement-breakpoint
CREATE INDEX "shifts_by_sequence" ON "shifts" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "zones_by_sequence" ON "zones" USING btree ("sequence");