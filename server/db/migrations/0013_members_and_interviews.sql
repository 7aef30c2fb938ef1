CREATE TABLE "job_assignments" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "kind" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "interview_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "interview_prompt_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "hired" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "erased_sender_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "event" text;--> statement-breakpoint
ALTER TABLE "job_assignments" ADD CONSTRAINT "job_assignments_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_assignments" ADD CONSTRAINT "job_assignments_user_id_members_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "job_assignments_user" ON "job_assignments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_company" ON "members" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "applications_company_status" ON "applications" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "conversations_prompt" ON "conversations" USING btree ("interview_prompt_at") WHERE "conversations"."interview_prompt_at" is not null;--> statement-breakpoint
DROP TYPE "public"."notice_kind";--> statement-breakpoint
UPDATE "conversations" SET "interview_at" = agreed.time, "interview_prompt_at" = agreed.time - interval '24 hours'
FROM (
  SELECT DISTINCT ON (conversation_id) conversation_id, (interview->>'time')::timestamptz AS time
  FROM "messages" WHERE interview->>'step' = 'choice' ORDER BY conversation_id, seq DESC) agreed
WHERE agreed.conversation_id = conversations.id AND active AND agreed.time > now();
