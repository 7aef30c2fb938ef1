CREATE TYPE "public"."application_status" AS ENUM('pending', 'matched', 'declined', 'withdrawn', 'closed');--> statement-breakpoint
CREATE TYPE "public"."area" AS ENUM('logistics', 'manufacturing', 'trades', 'hospitality', 'retail', 'office', 'service', 'other');--> statement-breakpoint
CREATE TYPE "public"."decline_reason" AS ENUM('position_filled', 'skills_missing', 'too_far', 'others_fit_better');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('draft', 'open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."job_type" AS ENUM('flexible', 'permanent', 'both');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('de', 'en');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('application', 'reminder', 'match', 'decline', 'job_closed', 'message');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('ios', 'android', 'web');--> statement-breakpoint
CREATE TYPE "public"."reply_speed" AS ENUM('day', 'three_days', 'week', 'slow');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'abuse', 'fake', 'other');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('seeker', 'employer');--> statement-breakpoint
CREATE TYPE "public"."swipe_direction" AS ENUM('right', 'left');--> statement-breakpoint
CREATE TYPE "public"."moderation_kind" AS ENUM('resolve_report', 'take_down_job', 'suspend', 'restore', 'export', 'erase');--> statement-breakpoint
CREATE TYPE "public"."report_outcome" AS ENUM('upheld', 'dismissed');--> statement-breakpoint
CREATE TABLE "deleted_addresses" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"challenge" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"locale" "locale" NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"last_wrong_at" timestamp (3) with time zone,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"role" "role" NOT NULL,
	"email" text,
	"locale" "locale" NOT NULL,
	"notify_applications" boolean DEFAULT true NOT NULL,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_by_email" boolean DEFAULT true NOT NULL,
	"last_digest_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"company_id" uuid,
	"status" "application_status" DEFAULT 'pending' NOT NULL,
	"score" integer NOT NULL,
	"skill_fit" integer,
	"has_all_required" boolean,
	"distance_km" integer,
	"fit_rank" integer GENERATED ALWAYS AS (coalesce(skill_fit * 100000 - distance_km, -100000)) STORED NOT NULL,
	"nearness_rank" integer GENERATED ALWAYS AS (coalesce(-distance_km, -100000)) STORED NOT NULL,
	"decline_reason" "decline_reason",
	"has_news" boolean DEFAULT false NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid,
	"job_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"employer_user_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"seeker_read_up_to" integer DEFAULT 0 NOT NULL,
	"employer_read_up_to" integer DEFAULT 0 NOT NULL,
	"seeker_unread" integer DEFAULT 0 NOT NULL,
	"employer_unread" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_application" UNIQUE("application_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"body" text NOT NULL,
	"interview" jsonb,
	"erased" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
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
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"client_id" text,
	"title" text NOT NULL,
	"area" "area" NOT NULL,
	"job_type" "job_type" NOT NULL,
	"required_skills" text[] NOT NULL,
	"nice_skills" text[] NOT NULL,
	"required_codes" integer[] NOT NULL,
	"nice_codes" integer[] NOT NULL,
	"required_count" integer GENERATED ALWAYS AS (cardinality(required_codes)) STORED NOT NULL,
	"description" text NOT NULL,
	"pay_text" text,
	"hours_text" text,
	"address" text,
	"place_label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"lat_band" integer GENERATED ALWAYS AS (floor((lat) * 4)::int) STORED NOT NULL,
	"status" "job_status" NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"taken_down" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "swipes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"direction" "swipe_direction" NOT NULL,
	"client_id" text NOT NULL,
	"undone" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"user_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_once" PRIMARY KEY("user_id","kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" "platform" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"logo_url" text,
	"address" text NOT NULL,
	"place_label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"reply_speed" "reply_speed",
	CONSTRAINT "companies_owner" UNIQUE("owner_user_id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "logos_company" UNIQUE("company_id")
);
--> statement-breakpoint
CREATE TABLE "seeker_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"first_name" text NOT NULL,
	"skills" text[] NOT NULL,
	"skill_codes" integer[] NOT NULL,
	"areas" "area"[] NOT NULL,
	"job_type" "job_type" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"place_label" text NOT NULL,
	"radius_km" integer NOT NULL,
	"paused" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skill_codes" (
	"skill_id" text PRIMARY KEY NOT NULL,
	"code" integer GENERATED ALWAYS AS IDENTITY (sequence name "skill_codes_code_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "skill_codes_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"seeker_id" uuid NOT NULL,
	"employer_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "moderation_kind" NOT NULL,
	"target_user_id" uuid NOT NULL,
	"job_id" uuid,
	"report_id" uuid,
	"reason" text,
	"operator" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_user_id" uuid NOT NULL,
	"job_id" uuid,
	"client_id" text,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"evidence" text,
	"outcome" "report_outcome",
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_employer_user_id_users_id_fk" FOREIGN KEY ("employer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipes" ADD CONSTRAINT "swipes_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD CONSTRAINT "seeker_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_employer_user_id_users_id_fk" FOREIGN KEY ("employer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."email" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "applications_once" ON "applications" USING btree ("seeker_id","job_id");--> statement-breakpoint
CREATE INDEX "applications_seeker" ON "applications" USING btree ("seeker_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "applications_news" ON "applications" USING btree ("seeker_id") WHERE "applications"."has_news";--> statement-breakpoint
CREATE INDEX "applications_company" ON "applications" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "applications_unseen" ON "applications" USING btree ("company_id") WHERE "applications"."status" = 'pending' and "applications"."seen_at" is null;--> statement-breakpoint
CREATE INDEX "applications_status" ON "applications" USING btree ("job_id","status","seen_at");--> statement-breakpoint
CREATE INDEX "applications_by_fit" ON "applications" USING btree ("job_id","fit_rank","id");--> statement-breakpoint
CREATE INDEX "applications_by_nearness" ON "applications" USING btree ("job_id","nearness_rank","id");--> statement-breakpoint
CREATE INDEX "applications_by_date" ON "applications" USING btree ("job_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_unreminded" ON "applications" USING btree ("created_at") WHERE "applications"."status" = 'pending' and "applications"."reminded_at" is null;--> statement-breakpoint
CREATE INDEX "conversations_seeker" ON "conversations" USING btree ("seeker_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_employer" ON "conversations" USING btree ("employer_user_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_seeker_unread" ON "conversations" USING btree ("seeker_id") WHERE "conversations"."seeker_unread" > 0;--> statement-breakpoint
CREATE INDEX "conversations_employer_unread" ON "conversations" USING btree ("employer_user_id") WHERE "conversations"."employer_unread" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_seq" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_interview" ON "messages" USING btree ("conversation_id","seq") WHERE "messages"."interview" is not null;--> statement-breakpoint
CREATE INDEX "jobs_by_area" ON "jobs" USING btree ("area","lat_band","lng","lat","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_1" ON "jobs" USING btree (("required_codes"[1]),"lat","lng","area","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_2" ON "jobs" USING btree (("required_codes"[2]),"lat","lng","area","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_company" ON "jobs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_client" ON "jobs" USING btree ("company_id","client_id") WHERE "jobs"."client_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "swipes_client" ON "swipes" USING btree ("seeker_id","client_id");--> statement-breakpoint
CREATE INDEX "swipes_hiding" ON "swipes" USING btree ("seeker_id","job_id","direction","created_at") WHERE not "swipes"."undone";--> statement-breakpoint
CREATE INDEX "push_tokens_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_once" ON "blocks" USING btree ("seeker_id","employer_user_id","blocker_id");--> statement-breakpoint
CREATE INDEX "blocks_employer" ON "blocks" USING btree ("employer_user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocker" ON "blocks" USING btree ("blocker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_target" ON "moderation_actions" USING btree ("target_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_client" ON "reports" USING btree ("reporter_id","client_id");--> statement-breakpoint
CREATE INDEX "reports_target" ON "reports" USING btree ("target_user_id");