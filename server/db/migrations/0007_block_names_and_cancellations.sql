ALTER TYPE "public"."notice_kind" ADD VALUE 'interview_cancelled';--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "name" text;--> statement-breakpoint
UPDATE "blocks" SET "name" = coalesce(CASE WHEN blocker_id = seeker_id
  THEN (SELECT companies.name FROM "companies" WHERE owner_user_id = employer_user_id)
  ELSE (SELECT first_name FROM "seeker_profiles" WHERE user_id = seeker_id) END, 'Deleted user');--> statement-breakpoint
ALTER TABLE "blocks" ALTER COLUMN "name" SET NOT NULL;