ALTER TYPE "public"."moderation_kind" ADD VALUE 'export';--> statement-breakpoint
ALTER TYPE "public"."moderation_kind" ADD VALUE 'erase';