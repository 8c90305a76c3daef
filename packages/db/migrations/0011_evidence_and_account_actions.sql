CREATE TABLE "reported_media" (
	"report_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "reported_media_report_id_key_pk" PRIMARY KEY("report_id","key")
);
--> statement-breakpoint
DROP INDEX "reports_one_open";--> statement-breakpoint
ALTER TABLE "proposals" ALTER COLUMN "transaction_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "erasures" ADD COLUMN "sealed_record" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "sealed_evidence" text;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "member_id" uuid;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "sealed_phone" text;--> statement-breakpoint
ALTER TABLE "proposals" ADD COLUMN "decided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reported_media" ADD CONSTRAINT "reported_media_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reported_media_key_index" ON "reported_media" USING btree ("key");--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_by_provider_ref" ON "transactions" USING btree (upper("provider_ref")) WHERE "transactions"."provider_ref" is not null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("target_id","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "proposals_by_member" ON "proposals" USING btree ("member_id") WHERE "proposals"."member_id" is not null;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_one_subject" CHECK (("proposals"."transaction_id" is null) <> ("proposals"."member_id" is null));