CREATE TABLE "stand_in_texts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone_digest" text NOT NULL,
	"sealed_phone" text NOT NULL,
	"sealed_text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_texts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"share" text NOT NULL,
	"sealed_content" text NOT NULL,
	"ref_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_counts" (
	"day" date NOT NULL,
	"share" text NOT NULL,
	"sent" integer DEFAULT 0 NOT NULL,
	"over_budget" integer DEFAULT 0 NOT NULL,
	"failed" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "text_counts_day_share_pk" PRIMARY KEY("day","share")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "is_unshown" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "text_due_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "stand_in_texts_phone_digest_id_index" ON "stand_in_texts" USING btree ("phone_digest","id");--> statement-breakpoint
CREATE INDEX "queued_texts_due_at_index" ON "queued_texts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "queued_texts_ref_id_index" ON "queued_texts" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "notifications_to_text" ON "notifications" USING btree ("text_due_at") WHERE "notifications"."text_due_at" is not null;--> statement-breakpoint
DROP TABLE "notices";
