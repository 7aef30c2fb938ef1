ALTER TABLE "sign_in_codes" ALTER COLUMN "locale" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "locale" SET DATA TYPE text;--> statement-breakpoint
DROP TYPE "public"."locale";