-- Losing these in a crash costs nothing, and writing them then waits for no disk.
ALTER TABLE "rate_limits" SET UNLOGGED;--> statement-breakpoint
ALTER TABLE "socket_io_attachments" SET UNLOGGED;
