CREATE TABLE "splits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"requester_id" uuid NOT NULL,
	"attempt_key" uuid NOT NULL,
	"amount" integer NOT NULL,
	"own_share" integer NOT NULL,
	"sealed_note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "money_requests" ADD COLUMN "split_id" uuid;--> statement-breakpoint
ALTER TABLE "money_requests" ADD COLUMN "reminded_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "splits" ADD CONSTRAINT "splits_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "splits_one_per_key" ON "splits" USING btree ("requester_id","attempt_key");--> statement-breakpoint
CREATE INDEX "splits_made" ON "splits" USING btree ("requester_id","created_at","id");--> statement-breakpoint
ALTER TABLE "money_requests" ADD CONSTRAINT "money_requests_split_id_splits_id_fk" FOREIGN KEY ("split_id") REFERENCES "public"."splits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "money_requests_between" ON "money_requests" USING btree ("requester_id","payer_id","created_at");--> statement-breakpoint
CREATE INDEX "money_requests_shares" ON "money_requests" USING btree ("split_id") WHERE "money_requests"."split_id" is not null;