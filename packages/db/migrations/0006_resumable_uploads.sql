CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"options" jsonb NOT NULL,
	"size_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"last_part" integer DEFAULT 0 NOT NULL,
	"parts" integer[] DEFAULT '{}' NOT NULL,
	"outcome" jsonb,
	"purge_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uploads_uploader_id_index" ON "uploads" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "uploads_purge_at_index" ON "uploads" USING btree ("purge_at");--> statement-breakpoint
-- The job that makes small copies looks at each stored video again, for footage that was trimmed off.
UPDATE "media" SET "compact_at" = "created_at", "compact_attempts" = 0 WHERE "type" = 'video' AND "owner_id" IS NOT NULL;
