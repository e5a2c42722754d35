CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- Text without case or accents. ICU makes the result independent of the database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(lower(unaccent('unaccent'::regdictionary, normalize(value, NFKC)) COLLATE "und-x-icu"), 'ς', 'σ');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android', 'web');--> statement-breakpoint
CREATE TYPE "public"."appointment_priority" AS ENUM('normal', 'high', 'urgent');--> statement-breakpoint
CREATE TYPE "public"."appointment_status" AS ENUM('booked', 'arrived', 'in_consultation', 'finished', 'cancelled', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."event_action" AS ENUM('book', 'status_change', 'call_next', 'skip', 'priority_change', 'schedule_cancel', 'defer_call', 'undo', 'transfer', 'day_close');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('schedule_change', 'queue_call', 'assignment');--> statement-breakpoint
CREATE TYPE "public"."patient_sex" AS ENUM('female', 'male', 'other', 'unspecified');--> statement-breakpoint
CREATE TYPE "public"."schedule_status" AS ENUM('scheduled', 'running', 'delayed', 'completed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('password_reset', 'invitation');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('owner', 'receptionist', 'doctor');--> statement-breakpoint
CREATE TYPE "public"."staff_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TABLE "device_registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "device_registrations_session_key" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"can_create_clinic" boolean DEFAULT false NOT NULL,
	"reset_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_key" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activity_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"clinic_id" uuid NOT NULL,
	"action" text NOT NULL,
	"details" jsonb NOT NULL,
	"by_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appointment_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"appointment_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "appointment_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" "event_action" NOT NULL,
	"from_status" "appointment_status",
	"to_status" "appointment_status" NOT NULL,
	"priority" "appointment_priority",
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	"by_user_id" uuid,
	CONSTRAINT "appointment_events_appointment_id_sequence_pk" PRIMARY KEY("appointment_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"schedule_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"token" integer NOT NULL,
	"queue_position" integer DEFAULT 0 NOT NULL,
	"status" "appointment_status" NOT NULL,
	"priority" "appointment_priority" DEFAULT 'normal' NOT NULL,
	"priority_reason" text,
	"is_skipped" boolean DEFAULT false NOT NULL,
	"is_stepped_out" boolean DEFAULT false NOT NULL,
	"is_auto_closed" boolean DEFAULT false NOT NULL,
	"note" text,
	"ticket_code" text NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "appointments_ticket_code_key" UNIQUE("ticket_code"),
	CONSTRAINT "appointments_token_key" UNIQUE("schedule_id","token")
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"area" text NOT NULL,
	"timezone" text NOT NULL,
	"is_public" boolean NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"display_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"specialty" text NOT NULL,
	"room" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "doctors_clinic_key" UNIQUE("clinic_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"ref_type" text,
	"ref_id" uuid,
	"read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
	"phone" text,
	"phone_digits" text,
	"age" smallint,
	"age_recorded_year" smallint,
	"sex" "patient_sex" DEFAULT 'unspecified' NOT NULL,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "patients_id_clinic_id_pk" PRIMARY KEY("id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"schedule_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"appointment_ids" uuid[] NOT NULL,
	"rejected" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_schedule_id_key_hash_pk" PRIMARY KEY("schedule_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"series_id" uuid,
	"date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"capacity" integer NOT NULL,
	"booked_count" integer DEFAULT 0 NOT NULL,
	"status" "schedule_status" DEFAULT 'scheduled' NOT NULL,
	"status_note" text,
	"delay_minutes" integer,
	"delay_set_at" timestamp (3) with time zone,
	"next_token" integer DEFAULT 1 NOT NULL,
	"next_queue_position" integer DEFAULT 1 NOT NULL,
	"last_called_at" timestamp (3) with time zone,
	"announced_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "schedules_clinic_key" UNIQUE("id","clinic_id"),
	CONSTRAINT "schedules_capacity_check" CHECK (booked_count between 0 and capacity),
	CONSTRAINT "schedules_window_check" CHECK (start_time <> end_time)
);
--> statement-breakpoint
CREATE TABLE "undo_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"schedule_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"snapshot" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"staff_member_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"doctor_id" uuid,
	"status" "staff_status" NOT NULL,
	CONSTRAINT "staff_members_doctor_key" UNIQUE("doctor_id"),
	CONSTRAINT "staff_members_email_key" UNIQUE("clinic_id","email"),
	CONSTRAINT "staff_members_user_key" UNIQUE("user_id","clinic_id"),
	CONSTRAINT "staff_members_doctor_check" CHECK (role <> 'doctor' or status = 'removed' or doctor_id is not null),
	CONSTRAINT "staff_members_user_check" CHECK (status <> 'active' or user_id is not null)
);
--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_entries" ADD CONSTRAINT "activity_entries_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointment_events" ADD CONSTRAINT "appointment_events_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_schedule_fk" FOREIGN KEY ("schedule_id","clinic_id") REFERENCES "public"."schedules"("id","clinic_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_fk" FOREIGN KEY ("patient_id","clinic_id") REFERENCES "public"."patients"("id","clinic_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctors" ADD CONSTRAINT "doctors_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_doctor_fk" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."doctors"("clinic_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_codes" ADD CONSTRAINT "access_codes_staff_member_id_staff_members_id_fk" FOREIGN KEY ("staff_member_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_doctor_fk" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."doctors"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_registrations_user_index" ON "device_registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_registrations_token_index" ON "device_registrations" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activity_entries_clinic_index" ON "activity_entries" USING btree ("clinic_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_open_patient_key" ON "appointments" USING btree ("schedule_id","patient_id") WHERE status in ('booked', 'arrived', 'in_consultation');--> statement-breakpoint
CREATE INDEX "appointments_active_index" ON "appointments" USING btree ("schedule_id") WHERE status in ('arrived', 'in_consultation');--> statement-breakpoint
CREATE INDEX "appointments_patient_index" ON "appointments" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "clinics_public_index" ON "clinics" USING btree ("name","id") WHERE is_public;--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","clinic_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "patients_name_index" ON "patients" USING btree ("clinic_id",search_name collate "C","id");--> statement-breakpoint
CREATE INDEX "patients_search_index" ON "patients" USING gin ("clinic_id","search_name" gin_trgm_ops,"phone_digits" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "schedules_clinic_date_index" ON "schedules" USING btree ("clinic_id","date");--> statement-breakpoint
CREATE INDEX "schedules_doctor_date_index" ON "schedules" USING btree ("doctor_id","date","start_time");--> statement-breakpoint
CREATE INDEX "schedules_unclosed_index" ON "schedules" USING btree ("clinic_id","date") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "access_codes_email_index" ON "access_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "access_codes_member_index" ON "access_codes" USING btree ("staff_member_id");--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_no_overlap" EXCLUDE USING gist (
	doctor_id WITH =,
	tsrange(date + start_time, date + (end_time < start_time)::int + end_time) WITH &&
) WHERE (status <> 'cancelled') DEFERRABLE INITIALLY DEFERRED;--> statement-breakpoint
-- Deferrable, so that one statement can finish a consultation and start the next.
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_one_consultation" EXCLUDE USING btree (
	schedule_id WITH =
) WHERE (status = 'in_consultation') DEFERRABLE INITIALLY IMMEDIATE;--> statement-breakpoint
-- Every queue change updates its schedule; free space lets that update skip the indexes.
ALTER TABLE "schedules" SET (fillfactor = 80);
