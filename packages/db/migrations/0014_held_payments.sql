CREATE TABLE "held_payments" (
	"transaction_id" uuid PRIMARY KEY NOT NULL,
	"sender_id" uuid NOT NULL,
	"phone_digest" text NOT NULL,
	"link_digest" text NOT NULL,
	"next_step" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"alerted_id" uuid,
	"announced_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "held_payments_linkDigest_unique" UNIQUE("link_digest")
);
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "sealed_payee" text;--> statement-breakpoint
CREATE INDEX "held_payments_due" ON "held_payments" USING btree ("due_at") WHERE "held_payments"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "held_payments_by_number" ON "held_payments" USING btree ("phone_digest","created_at");--> statement-breakpoint
CREATE INDEX "held_payments_by_sender" ON "held_payments" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "held_payments_accepted" ON "held_payments" USING btree ("sender_id","phone_digest","accepted_at") WHERE "held_payments"."accepted_at" is not null;
--> statement-breakpoint
drop trigger transactions_terms_fixed on transactions;
--> statement-breakpoint
-- A held send learns its recipient once, as it is accepted.
create trigger transactions_terms_fixed before update on transactions for each row
  when ((old.user_id, old.type, old.amount, old.attempt_key)
      is distinct from (new.user_id, new.type, new.amount, new.attempt_key)
    or ((old.counterparty_id, old.pair_id) is distinct from (new.counterparty_id, new.pair_id)
      and not (old.type = 'send' and old.pair_id is null and old.status = 'pending' and new.status = 'completed')))
  execute function refuse_change();
