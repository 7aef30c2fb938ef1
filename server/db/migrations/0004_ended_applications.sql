ALTER TABLE "applications" ADD COLUMN "distance_margin_km" integer;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "measured" jsonb;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "kept_job_title" text;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "kept_company_name" text;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "kept_logo_url" text;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "kept_first_name" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "interview_cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "seeker_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "employer_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "applications" SET "distance_margin_km" = 0,
  "measured" = jsonb_build_object('lat', jobs.lat, 'lng', jobs.lng, 'km', distance_km)
FROM "jobs" WHERE jobs.id = job_id AND distance_km IS NOT NULL;--> statement-breakpoint
UPDATE "applications" SET "kept_job_title" = jobs.title, "kept_company_name" = companies.name,
  "kept_logo_url" = companies.logo_url, "kept_first_name" = seeker_profiles.first_name,
  "has_news" = has_news AND applications.status <> 'matched'
FROM "jobs" LEFT JOIN "companies" ON companies.id = jobs.company_id, "seeker_profiles"
WHERE jobs.id = job_id AND seeker_profiles.user_id = seeker_id AND applications.status <> 'pending'
  AND NOT EXISTS (SELECT FROM "conversations" WHERE application_id = applications.id AND active);--> statement-breakpoint
UPDATE "conversations" SET "interview_cancelled" = true
WHERE NOT active AND now() < (
  SELECT (interview->>'time')::timestamptz FROM "messages"
  WHERE conversation_id = conversations.id AND interview->>'step' = 'choice' ORDER BY seq DESC LIMIT 1);
