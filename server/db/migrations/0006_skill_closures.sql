CREATE TABLE "skill_closures" (
	"skill_id" text PRIMARY KEY NOT NULL,
	"codes" integer[] NOT NULL
);
