ALTER TABLE "jobs" ADD COLUMN "branch" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "asked_if_open_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "branches" jsonb DEFAULT '[]'::jsonb NOT NULL;