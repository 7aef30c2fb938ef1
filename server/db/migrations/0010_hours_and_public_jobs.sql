DROP INDEX "jobs_by_area";--> statement-breakpoint
DROP INDEX "jobs_by_skill_1";--> statement-breakpoint
DROP INDEX "jobs_by_skill_2";--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "workloads" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "times" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "hours_mask" smallint GENERATED ALWAYS AS (coalesce(nullif(('full_time' = any(workloads))::int * 1 + ('part_time' = any(workloads))::int * 2 + ('mini_job' = any(workloads))::int * 4 + ('apprenticeship' = any(workloads))::int * 8, 0), 15) + coalesce(nullif(('morning' = any(times))::int * 16 + ('day' = any(times))::int * 32 + ('afternoon' = any(times))::int * 64 + ('evening' = any(times))::int * 128 + ('night' = any(times))::int * 256 + ('weekend' = any(times))::int * 512 + ('rotating' = any(times))::int * 1024, 0), 2032)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "is_public" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD COLUMN "workloads" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD COLUMN "times" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD COLUMN "hours_mask" smallint GENERATED ALWAYS AS (coalesce(nullif(('full_time' = any(workloads))::int * 1 + ('part_time' = any(workloads))::int * 2 + ('mini_job' = any(workloads))::int * 4 + ('apprenticeship' = any(workloads))::int * 8, 0), 15) + coalesce(nullif(('morning' = any(times))::int * 16 + ('day' = any(times))::int * 32 + ('afternoon' = any(times))::int * 64 + ('evening' = any(times))::int * 128 + ('night' = any(times))::int * 256 + ('weekend' = any(times))::int * 512 + ('rotating' = any(times))::int * 1024, 0), 2032)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD COLUMN "start" text;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ADD COLUMN "experience" text;--> statement-breakpoint
CREATE INDEX "jobs_by_area" ON "jobs" USING btree ("area","lat_band","lng","lat","required_count","job_type","hours_mask","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_1" ON "jobs" USING btree (("required_codes"[1]),"lat","lng","area","required_count","job_type","hours_mask","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_2" ON "jobs" USING btree (("required_codes"[2]),"lat","lng","area","required_count","job_type","hours_mask","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";