ALTER TABLE "seeker_profiles" ALTER COLUMN "radius_km" SET DEFAULT 25;--> statement-breakpoint
ALTER TABLE "seeker_profiles" ALTER COLUMN "paused" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "was_published" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "open_job_limit" integer DEFAULT 1000 NOT NULL;--> statement-breakpoint
-- A draft that somebody has swiped was open before.
UPDATE "jobs" SET "was_published" = false
WHERE "status" = 'draft' AND NOT EXISTS (SELECT FROM "swipes" WHERE "swipes"."job_id" = "jobs"."id");
