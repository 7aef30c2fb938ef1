DROP INDEX "jobs_discover";--> statement-breakpoint
ALTER TABLE "jobs" drop column "lat_band";--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "lat_band" integer GENERATED ALWAYS AS (floor((lat) * 4)::int) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "required_count" integer GENERATED ALWAYS AS (cardinality(required_codes)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "jobs_by_area" ON "jobs" USING btree ("area","lat_band","lng","lat","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_1" ON "jobs" USING btree (("required_codes"[1]),"lat","lng","area","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";--> statement-breakpoint
CREATE INDEX "jobs_by_skill_2" ON "jobs" USING btree (("required_codes"[2]),"lat","lng","area","required_count","job_type","created_at","id","company_id","required_codes","nice_codes") WHERE "jobs"."status" = 'open' and not "jobs"."suspended";