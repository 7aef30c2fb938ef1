ALTER TYPE "public"."moderation_kind" ADD VALUE 'allow_jobs';--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;