CREATE TABLE "post_thumbnails" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"picture" text NOT NULL
);
--> statement-breakpoint
DROP INDEX "transactions_payees";--> statement-breakpoint
DROP INDEX "transactions_history";--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "post_id" uuid;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "sealed_caption" text;--> statement-breakpoint
ALTER TABLE "post_thumbnails" ADD CONSTRAINT "post_thumbnails_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_between" ON "transactions" USING btree ("user_id","counterparty_id","type","created_at","id","amount","status","refund_of_id","reversed_amount","returned_amount");--> statement-breakpoint
CREATE INDEX "transactions_for_post" ON "transactions" USING btree ("post_id","user_id","type","created_at","id","amount") WHERE "transactions"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_not_as_made" ON "transactions" USING btree ("user_id","type","counterparty_id") WHERE (status <> 'completed' or reversed_amount > 0 or returned_amount > 0);--> statement-breakpoint
CREATE INDEX "transactions_history" ON "transactions" USING btree ("user_id","type","created_at","id","amount");