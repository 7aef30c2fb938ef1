-- Losing these in a crash costs nothing, and writing them then waits for no disk.
ALTER TABLE "rate_limits" SET UNLOGGED;--> statement-breakpoint
ALTER TABLE "socket_io_attachments" SET UNLOGGED;--> statement-breakpoint
-- Discover reads these through indexes alone, which works only for pages that were vacuumed since they changed.
-- By default, autovacuum waits until a fifth of a table has changed.
ALTER TABLE "jobs" SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);--> statement-breakpoint
ALTER TABLE "swipes" SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
